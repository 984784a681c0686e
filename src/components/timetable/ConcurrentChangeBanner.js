import { changedFields } from '@hearthday/protocol';
import { useTranslation } from 'react-i18next';
import { useRouteTimetable } from '../../hooks/useSharing';
import { formatSlotChange } from '../../i18n/slotChanges';
import Banner from '../common/Banner';

/** Reports a change to the slot that arrived after the editor loaded `originalSlot`. */
export default function ConcurrentChangeBanner({ originalSlot }) {
  const { t } = useTranslation();
  const timetable = useRouteTimetable();
  const currentSlot = timetable?.slots.find((slot) => slot.id === originalSlot.id);

  if (!currentSlot) return <Banner tint="red" text={t('timetable.slot.deletedConcurrently')} />;
  if (changedFields(originalSlot, currentSlot).length === 0) return null;

  const editor = timetable.members.find((member) => member.uid === currentSlot.editedBy);
  const change = formatSlotChange({
    before: originalSlot,
    after: currentSlot,
    editorName: editor?.name,
  });
  return (
    <Banner icon="sync" tint="blue" text={t('timetable.slot.changedConcurrently', { change })} />
  );
}
