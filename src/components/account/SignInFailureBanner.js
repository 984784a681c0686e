import { useTranslation } from 'react-i18next';
import { useSyncStatus } from '../../hooks/useSharing';
import Banner from '../common/Banner';

/** States that the app is in local mode after the last sign-in attempt failed. */
export default function SignInFailureBanner() {
  const { t } = useTranslation();
  const { signInFailure } = useSyncStatus();
  if (!signInFailure) return null;
  return <Banner icon="cloud-offline" text={t(`account.signInFailure.${signInFailure}`)} />;
}
