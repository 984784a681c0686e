import { MAX_MEMBERS } from '@hearthday/protocol';
import { router, useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import SignInFlow from '../../src/components/account/SignInFlow';
import ScrollScreen from '../../src/components/common/ScrollScreen';
import Section from '../../src/components/common/Section';
import Text from '../../src/components/common/Text';
import InviteControls from '../../src/components/sharing/InviteControls';
import MemberCard from '../../src/components/sharing/MemberCard';
import SignInRequiredBanner from '../../src/components/sharing/SignInRequiredBanner';
import { useIsSignedIn, useRouteTimetable } from '../../src/hooks/useSharing';

export default function InviteScreen() {
  const { t } = useTranslation();
  const timetable = useRouteTimetable();
  const [isSigningIn, setIsSigningIn] = useState(!useIsSignedIn());

  // The timetable disappears when the user leaves it or is removed from it.
  useFocusEffect(
    useCallback(() => {
      if (!timetable) router.dismissTo('/timetable');
    }, [timetable]),
  );

  if (!timetable) return null;
  if (isSigningIn) {
    return (
      <SignInFlow
        intro={t('sharing.signInToShare', { name: timetable.name })}
        onSignedIn={() => setIsSigningIn(false)}
      />
    );
  }

  const { members } = timetable;
  return (
    <ScrollScreen parent="/timetable" title={t('sharing.invite.title', { name: timetable.name })}>
      <SignInRequiredBanner />
      {timetable.owned ? (
        <InviteControls timetable={timetable} />
      ) : (
        <Text tone="muted">{t('sharing.invite.ownerOnly')}</Text>
      )}
      {members.length > 0 && (
        <Section title={t('sharing.members', { count: members.length, limit: MAX_MEMBERS })}>
          {members.map((member) => (
            <MemberCard key={member.uid} timetable={timetable} member={member} />
          ))}
        </Section>
      )}
    </ScrollScreen>
  );
}
