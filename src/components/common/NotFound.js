import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import EmptyState from './EmptyState';
import ScrollScreen from './ScrollScreen';

export default function NotFound() {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <ScrollScreen title={t('common.appName')}>
      <EmptyState
        icon="compass-outline"
        title={t('common.notFoundTitle')}
        message={t('common.notFound')}
        action={{ label: t('common.goHome'), onPress: () => router.dismissTo('/') }}
      />
    </ScrollScreen>
  );
}
