import { useTranslation } from 'react-i18next';
import { useForm } from '../../hooks/useForm';
import { useServices } from '../../hooks/useServices';
import { formatSlotName } from '../../i18n/slotChanges';
import { LINKS } from '../../rules/links';
import { slotFieldsSchema } from '../../rules/slotForm';
import ChoiceField from '../common/fields/ChoiceField';
import FormScreen from '../common/FormScreen';
import { getWeekdayOptions } from '../common/weekdayOptions';
import ConcurrentChangeBanner from './ConcurrentChangeBanner';
import SlotFields from './SlotFields';

/** Saves only the fields that differ from `originalSlot`, the slot as it was at mount. */
export default function EditSlotForm({ timetable, originalSlot }) {
  const { t } = useTranslation();
  const { timetables } = useServices();
  const form = useForm({
    schema: slotFieldsSchema,
    parent: LINKS.timetable(timetable.id),
    initial: originalSlot,
    save: (values) => timetables.updateSlot(originalSlot, values),
    remove: () => timetables.deleteSlot(originalSlot),
  });

  return (
    <FormScreen
      form={form}
      title={t('timetable.slot.edit', { name: timetable.name })}
      name={formatSlotName(originalSlot)}
      deleteMessage={timetable.shared ? t('timetable.slot.deleteSharedMessage') : undefined}
    >
      {form.isEditing && <ConcurrentChangeBanner originalSlot={originalSlot} />}
      <SlotFields
        form={form}
        timetable={timetable}
        weekdayField={
          <ChoiceField
            label={t('timetable.fields.weekday')}
            options={getWeekdayOptions()}
            {...form.field('weekday')}
          />
        }
      />
    </FormScreen>
  );
}
