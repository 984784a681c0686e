import { useTranslation } from 'react-i18next';
import { useForm } from '../../hooks/useForm';
import { useServices } from '../../hooks/useServices';
import { LINKS } from '../../rules/links';
import { getDefaultEndTime, newSlotFormSchema } from '../../rules/slotForm';
import WeekdaysField from '../common/fields/WeekdaysField';
import FormScreen from '../common/FormScreen';
import SlotFields from './SlotFields';

export default function NewSlotForm({ timetable, initialWeekdays, initialStart }) {
  const { t } = useTranslation();
  const { timetables } = useServices();
  const form = useForm({
    schema: newSlotFormSchema,
    parent: LINKS.timetable(timetable.id),
    initial: {
      subject: '',
      kind: 'school',
      weekdays: initialWeekdays,
      start: initialStart,
      end: getDefaultEndTime(initialStart),
      place: null,
      pickupTime: null,
      pickupBy: null,
    },
    save: (values) => timetables.addSlots(timetable.id, values),
  });

  /** `end` follows `start` for as long as it has its default value. */
  function changeStart(newStart) {
    const { start, end } = form.values;
    const hasDefaultEnd = start && end === getDefaultEndTime(start);
    form.set({
      start: newStart,
      end: newStart && hasDefaultEnd ? getDefaultEndTime(newStart) : end,
    });
  }

  return (
    <FormScreen form={form} title={t('timetable.slot.new', { name: timetable.name })}>
      <SlotFields
        autoFocus
        form={form}
        timetable={timetable}
        weekdayField={
          <WeekdaysField label={t('timetable.fields.weekdays')} {...form.field('weekdays')} />
        }
        onStartChange={changeStart}
      />
    </FormScreen>
  );
}
