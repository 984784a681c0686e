import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import { useAccount } from '../../hooks/useSharing';
import { useToday, useZone } from '../../hooks/useToday';
import { occurrenceLabel } from '../../i18n/reminders';
import { formatSlotChange } from '../../i18n/slotChanges';
import { wallClockAt } from '../../utils/wallClock';
import Button from '../common/Button';
import Card from '../common/Card';
import Column from '../common/Column';
import Row from '../common/Row';
import Text from '../common/Text';

/** One entry of a timetable's change log, with a button that reverts it. */
export default function ChangeCard({ change }) {
  const { t } = useTranslation();
  const { timetables, notices } = useServices();
  const account = useAccount();
  const today = useToday();
  const localDateTime = wallClockAt(Date.parse(change.at), useZone());

  const [revertChange] = useAction(async () => {
    await timetables.revertChange(change);
    notices.tell(t('timetable.changes.reverted'));
  });

  return (
    <Card $gap="sm">
      <Text>{formatSlotChange(change, account?.uid)}</Text>
      <Row $gap="sm">
        <Column $grow>
          <Text variant="detail" tone="muted">
            {occurrenceLabel(localDateTime, today)}
          </Text>
        </Column>
        <Button
          small
          look="secondary"
          icon="arrow-undo-outline"
          label={t('timetable.changes.revert')}
          onPress={revertChange}
        />
      </Row>
    </Card>
  );
}
