import { MAX_MEMBERS } from '@hearthday/protocol';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useHousehold } from '../../hooks/useHousehold';
import { useServices } from '../../hooks/useServices';
import { wordError } from '../../i18n/errors';
import { getServerTime } from '../../rules/account';
import { getActiveInvite } from '../../rules/invites';
import Banner from '../common/Banner';
import Button from '../common/Button';
import Row from '../common/Row';
import Text from '../common/Text';
import InviteCode from './InviteCode';

/** The owner's view of the invite to `timetable`: create, replace or revoke it. */
export default function InviteControls({ timetable }) {
  const { t } = useTranslation();
  const { sharing, clock } = useServices();
  const invite = useHousehold((household) =>
    getActiveInvite(timetable, getServerTime(household, clock.now())),
  );
  const [requestError, setRequestError] = useState(null);

  const [sendRequest, isSending] = useAction(async (request) => {
    await request(timetable.id);
    setRequestError(null);
  }, setRequestError);

  // Until someone has joined, opening Share produces a code without a further tap.
  const shareIfNoMembers = useEffectEvent(() => {
    if (timetable.members.length <= 1) sendRequest(sharing.shareTimetable);
  });
  useEffect(() => shareIfNoMembers(), []);

  if (timetable.members.length >= MAX_MEMBERS) {
    return <Text tone="muted">{t('sync.refusals.timetable_full')}</Text>;
  }
  return (
    <>
      <Text tone="muted">{t('sharing.invite.intro')}</Text>
      {requestError && <Banner tint="red" text={wordError(requestError)} />}
      {invite ? (
        <>
          <InviteCode invite={invite} timetableName={timetable.name} />
          <Row $gap="sm" $wrap>
            <Button
              small
              look="secondary"
              icon="refresh"
              label={t('sharing.invite.replace')}
              disabled={isSending}
              onPress={() => sendRequest(sharing.createInvite)}
            />
            <Button
              small
              look="secondary"
              icon="close"
              label={t('sharing.invite.revoke')}
              disabled={isSending}
              onPress={() => sendRequest(sharing.revokeInvite)}
            />
          </Row>
        </>
      ) : (
        <Button
          look="accent"
          label={t('sharing.invite.create')}
          busy={isSending}
          onPress={() => sendRequest(sharing.shareTimetable)}
        />
      )}
    </>
  );
}
