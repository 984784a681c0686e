import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import { useTimeOfDay, useToday } from '../../hooks/useToday';
import { formatDay, formatTime } from '../../i18n/format';
import { LINKS } from '../../rules/links';
import { findNextPickup } from '../../rules/pickups';
import Button from '../common/Button';
import ListSummary from '../common/ListSummary';
import Row from '../common/Row';

/** The date, the unchecked count of `rows`, the next pickup and the "Make list" button. */
export default function AgendaSummary({ rows }) {
  const { t } = useTranslation();
  const { agenda, notices } = useServices();
  const today = useToday();
  const pickupRow = findNextPickup(rows, useTimeOfDay());
  const uncheckedCount = rows.filter(({ done }) => !done).length;

  const [createChecklist] = useAction(async () => {
    const noteId = await agenda.makeList();
    notices.tell(t('today.listCreated'));
    router.navigate(LINKS.note(noteId));
  });

  const pickupText =
    pickupRow &&
    t(pickupRow.item.pickupBy ? 'today.nextPickupBy' : 'today.nextPickup', {
      child: pickupRow.timetable.name,
      time: formatTime(pickupRow.item.pickupTime),
      name: pickupRow.item.pickupBy,
    });

  if (uncheckedCount === 0) {
    return <ListSummary caption={formatDay(today, 'heading')} title={t('today.allDone')} />;
  }
  return (
    <ListSummary
      caption={formatDay(today, 'heading')}
      title={t('today.remaining', { count: uncheckedCount, total: rows.length })}
      detail={pickupText}
    >
      <Row>
        <Button
          small
          look="plain"
          icon="list"
          label={t('today.makeList')}
          onPress={createChecklist}
        />
      </Row>
    </ListSummary>
  );
}
