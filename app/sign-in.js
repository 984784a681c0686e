import { useTranslation } from 'react-i18next';
import SignInFlow from '../src/components/account/SignInFlow';
import { useAction } from '../src/hooks/useAction';
import { useCompleteOnboarding } from '../src/hooks/useCompleteOnboarding';
import { useGoBack } from '../src/hooks/useGoBack';

export default function SignInScreen() {
  const { t } = useTranslation();
  const completeOnboarding = useCompleteOnboarding();
  const goBack = useGoBack();

  const [finishSignIn] = useAction(async () => {
    await completeOnboarding('owner');
    goBack();
  });

  return <SignInFlow intro={t('account.intro')} onSignedIn={finishSignIn} />;
}
