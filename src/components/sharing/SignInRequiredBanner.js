import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useSyncStatus } from '../../hooks/useSharing';
import Banner from '../common/Banner';

export default function SignInRequiredBanner() {
  const { t } = useTranslation();
  const { signInRequired } = useSyncStatus();
  if (!signInRequired) return null;
  return (
    <Banner
      icon="lock-closed"
      text={t('account.sessionExpired')}
      action={{ label: t('account.signIn'), onPress: () => router.navigate('/sign-in') }}
    />
  );
}
