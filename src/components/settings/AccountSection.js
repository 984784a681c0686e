import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../hooks/useServices';
import { useAccount } from '../../hooks/useSharing';
import SignInFailureBanner from '../account/SignInFailureBanner';
import ListRow from '../common/ListRow';
import Section from '../common/Section';
import SignInRequiredBanner from '../sharing/SignInRequiredBanner';
import SignedInRows from './SignedInRows';

function AccountRows() {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const account = useAccount();

  if (account) return <SignedInRows name={account.name} email={account.email} />;
  if (!sharing.isAvailable) {
    return (
      <ListRow
        icon="cloud-offline-outline"
        tint="stone"
        title={t('sharing.unavailableTitle')}
        detail={t('sync.noServer')}
      />
    );
  }
  return (
    <ListRow
      icon="log-in-outline"
      tint="blue"
      title={t('account.signIn')}
      detail={t('onboarding.noAccount')}
      onPress={() => router.navigate('/sign-in')}
    />
  );
}

export default function AccountSection() {
  const { t } = useTranslation();
  return (
    <>
      <SignInRequiredBanner />
      <SignInFailureBanner />
      <Section grouped title={t('account.title')}>
        <AccountRows />
      </Section>
    </>
  );
}
