import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import SignInFlow from '../../src/components/account/SignInFlow';
import TextField from '../../src/components/common/fields/TextField';
import FormScreen from '../../src/components/common/FormScreen';
import Text from '../../src/components/common/Text';
import { useCompleteOnboarding } from '../../src/hooks/useCompleteOnboarding';
import { useForm } from '../../src/hooks/useForm';
import { useServices } from '../../src/hooks/useServices';
import { useIsSignedIn } from '../../src/hooks/useSharing';
import { inviteFormSchema } from '../../src/rules/invites';
import { LINKS } from '../../src/rules/links';

/** Clears the stack first, so that Back cannot return to onboarding. */
function openTimetable(timetableId) {
  if (router.canDismiss()) router.dismissAll();
  router.replace(LINKS.timetable(timetableId));
}

function AcceptInviteForm({ initialCode }) {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const completeOnboarding = useCompleteOnboarding();
  const isSignedIn = useIsSignedIn();
  const [isSigningIn, setIsSigningIn] = useState(false);

  async function joinTimetable({ code }) {
    const timetableId = await sharing.acceptInvite(code);
    await completeOnboarding('member');
    return timetableId;
  }

  const form = useForm({
    schema: inviteFormSchema,
    parent: '/',
    guarded: false,
    initial: { code: initialCode },
    save: joinTimetable,
    onSaved: openTimetable,
  });

  function submitOrSignIn() {
    // A malformed code is reported before the user goes through sign-in.
    if (isSignedIn || !v.is(inviteFormSchema, form.values)) form.submit();
    else setIsSigningIn(true);
  }

  function submitAfterSignIn() {
    setIsSigningIn(false);
    form.submit();
  }

  if (isSigningIn)
    return <SignInFlow intro={t('sharing.signInToJoin')} onSignedIn={submitAfterSignIn} />;
  return (
    <FormScreen
      form={{ ...form, submit: submitOrSignIn }}
      title={t('sharing.accept.title')}
      saveLabel={t('sharing.accept.join')}
    >
      <Text tone="muted">{t('sharing.accept.intro')}</Text>
      <TextField
        label={t('sharing.invite.code')}
        placeholder={t('sharing.accept.example')}
        autoFocus={form.values.code === ''}
        autoCapitalize="characters"
        autoCorrect={false}
        onSubmitEditing={submitOrSignIn}
        {...form.field('code')}
      />
    </FormScreen>
  );
}

export default function AcceptInviteScreen() {
  const { code = '' } = useLocalSearchParams();
  // The key resets the form when an invite link is opened while this screen is already mounted.
  return <AcceptInviteForm key={code} initialCode={code} />;
}
