import { router } from 'expo-router';
import { memo } from 'react';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import { checklistLine, describeRow } from '../../i18n/agenda';
import { COUNTDOWN_LOOKS, MODULE_LOOKS, REMINDER_LOOKS, SLOT_LOOKS } from '../../theme/looks';
import CheckCircle from '../common/CheckCircle';
import ListCard from '../common/ListCard';
import Text from '../common/Text';
import SlotTags from '../timetable/SlotTags';

function getIconProps({ kind, item }) {
  switch (kind) {
    case 'reminder':
      return REMINDER_LOOKS[item.category];
    case 'countdown':
      return COUNTDOWN_LOOKS[item.category];
    case 'slot':
      return SLOT_LOOKS[item.kind];
    case 'routine':
      return MODULE_LOOKS.routines;
    case 'note':
      return MODULE_LOOKS.notes;
    default:
      return MODULE_LOOKS.car;
  }
}

/** One `row` of `agendaFor`. */
function AgendaCard({ row }) {
  const { agenda } = useServices();
  const { title, detail } = describeRow(row);
  const [setRowDone] = useAction((isDone) =>
    isDone && row.checkUrl ? router.navigate(row.checkUrl) : agenda.setDone(row, isDone),
  );

  return (
    <ListCard
      {...getIconProps(row)}
      title={title}
      done={row.done}
      onPress={() => router.navigate(row.url)}
      control={<CheckCircle label={checklistLine(row)} checked={row.done} onChange={setRowDone} />}
    >
      <Text variant="detail" tone={row.overdue && !row.done ? 'danger' : 'muted'}>
        {detail}
      </Text>
      {row.kind === 'slot' && <SlotTags slot={row.item} />}
    </ListCard>
  );
}

export default memo(AgendaCard);
