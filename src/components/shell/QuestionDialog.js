import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useServices } from '../../hooks/useServices';
import Button from '../common/Button';
import Column from '../common/Column';
import Dialog from '../common/Dialog';
import Text from '../common/Text';

// The safe answer comes first for the keyboard, and last, nearest the thumb, for the eye.
const BOTTOM_UP = { flexDirection: 'column-reverse' };

/** Shows the question that `notices.ask` is waiting on. */
export default function QuestionDialog() {
  const { t } = useTranslation();
  const question = useStore(useServices().notices, (notices) => notices.question);
  if (!question) return null;

  const { title, message, confirmLabel, cancelLabel, destructive, answer } = question;
  return (
    <Dialog title={title} onClose={() => answer(false)}>
      <Text tone="muted">{message}</Text>
      <Column $gap="sm" style={BOTTOM_UP}>
        <Button
          look="secondary"
          label={cancelLabel ?? t('common.cancel')}
          onPress={() => answer(false)}
        />
        <Button
          look={destructive ? 'danger' : 'primary'}
          label={confirmLabel}
          onPress={() => answer(true)}
        />
      </Column>
    </Dialog>
  );
}
