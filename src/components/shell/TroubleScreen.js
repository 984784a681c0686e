import { useTranslation } from 'react-i18next';
import EmptyState from '../common/EmptyState';
import ScrollScreen from '../common/ScrollScreen';

export default function TroubleScreen({ title, message, onRetry }) {
  const { t } = useTranslation();
  return (
    <ScrollScreen title={t('common.appName')}>
      <EmptyState
        icon="warning-outline"
        tint="red"
        title={title}
        message={message}
        action={{ label: t('common.retry'), onPress: onRetry }}
      />
    </ScrollScreen>
  );
}
