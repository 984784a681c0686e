import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../hooks/useServices';
import { useAccount } from '../../hooks/useSharing';
import EmptyState from '../common/EmptyState';
import ScrollScreen from '../common/ScrollScreen';
import RequestCodeForm from './RequestCodeForm';
import VerifyCodeForm from './VerifyCodeForm';

/** Both sign-in steps. Screens render it inline, so their own state survives the sign-in. */
export default function SignInFlow({ intro, onSignedIn }) {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const expiredAccount = useAccount();
  const [identity, setIdentity] = useState({
    name: expiredAccount?.name ?? '',
    email: expiredAccount?.email ?? '',
  });
  const [isCodeSent, setIsCodeSent] = useState(false);

  function showCodeStep(enteredIdentity) {
    setIdentity(enteredIdentity);
    setIsCodeSent(true);
  }

  if (!sharing.isAvailable) {
    return (
      <ScrollScreen parent="/" title={t('sharing.title')}>
        <EmptyState
          icon="cloud-offline-outline"
          tint="stone"
          title={t('sharing.unavailableTitle')}
          message={t('sync.noServer')}
        />
      </ScrollScreen>
    );
  }
  if (!isCodeSent) {
    return <RequestCodeForm initialIdentity={identity} intro={intro} onCodeSent={showCodeStep} />;
  }
  return (
    <VerifyCodeForm
      identity={identity}
      onChangeEmail={() => setIsCodeSent(false)}
      onSignedIn={onSignedIn}
    />
  );
}
