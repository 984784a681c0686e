import { formatInviteCode } from '@hearthday/protocol';
import { useTranslation } from 'react-i18next';
import { copyText, shareText } from '../../device/sharing';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import { useZone } from '../../hooks/useToday';
import { formatDay, formatTime } from '../../i18n/format';
import { buildInviteLink } from '../../rules/invites';
import { dayPart, timePart } from '../../utils/days';
import { wallClockAt } from '../../utils/wallClock';
import Button from '../common/Button';
import ListSummary from '../common/ListSummary';
import Row from '../common/Row';

/** The code and expiry of an active `invite`, with Copy and the system share sheet. */
export default function InviteCode({ invite, timetableName }) {
  const { t } = useTranslation();
  const { notices } = useServices();
  const code = formatInviteCode(invite.code);
  const expiry = wallClockAt(Date.parse(invite.expiresAt), useZone());

  const [copyCode] = useAction(async () => {
    await copyText(code);
    notices.tell(t('sharing.invite.copied'));
  });
  const [sendInvite] = useAction(() =>
    shareText(
      t('sharing.invite.message', {
        name: timetableName,
        code,
        link: buildInviteLink(invite.code),
      }),
    ),
  );

  return (
    <ListSummary
      caption={t('sharing.invite.code')}
      title={code}
      detail={t('sharing.invite.expiry', {
        date: formatDay(dayPart(expiry), 'near'),
        time: formatTime(timePart(expiry)),
      })}
    >
      <Row $gap="sm" $wrap>
        {shareText && (
          <Button
            small
            look="accent"
            icon="share-outline"
            label={t('sharing.invite.send')}
            onPress={sendInvite}
          />
        )}
        <Button
          small
          look="plain"
          icon="copy-outline"
          label={t('sharing.invite.copy')}
          onPress={copyCode}
        />
      </Row>
    </ListSummary>
  );
}
