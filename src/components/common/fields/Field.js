import { useTranslation } from 'react-i18next';
import Column from '../Column';
import Icon from '../Icon';
import Row from '../Row';
import Text from '../Text';

/** A label above a control, and its error or hint below. `noteId` names that last line. */
export default function Field({ label, optional, hint, error, noteId, children }) {
  const { t } = useTranslation();
  return (
    <Column $gap="sm">
      <Row $gap="sm" $wrap>
        <Text variant="label">{label}</Text>
        {optional && (
          <Text variant="caption" tone="muted">
            {t('common.optional')}
          </Text>
        )}
      </Row>
      {children}
      {error && (
        <Row id={noteId} role="alert" aria-live="assertive" $gap="xs" $align="flex-start">
          <Icon name="alert-circle" size={16} tone="danger" />
          <Text variant="detail" tone="danger">
            {error}
          </Text>
        </Row>
      )}
      {hint && !error && (
        <Text id={noteId} variant="detail" tone="muted">
          {hint}
        </Text>
      )}
    </Column>
  );
}
