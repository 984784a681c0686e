import { useTranslation } from 'react-i18next';
import { joinParts } from '../../i18n/parts';
import { formatTimeRange } from '../../i18n/slots';
import { SLOT_LOOKS } from '../../theme/looks';
import ListCard from '../common/ListCard';
import { openSlot } from './slotRoutes';
import SlotTags from './SlotTags';

export default function SlotCard({ slot }) {
  const { t } = useTranslation();
  return (
    <ListCard
      {...SLOT_LOOKS[slot.kind]}
      title={slot.subject}
      detail={joinParts(formatTimeRange(slot), t(`timetable.kinds.${slot.kind}`), slot.place)}
      onPress={() => openSlot(slot)}
    >
      <SlotTags slot={slot} />
    </ListCard>
  );
}
