import { useTranslation } from 'react-i18next';
import { REPEATS } from '../../rules/repeats';
import { dayOfMonth, weekdayOf } from '../../utils/days';
import ChoiceField from '../common/fields/ChoiceField';
import NumberField from '../common/fields/NumberField';
import PickerField from '../common/fields/PickerField';
import WeekdaysField from '../common/fields/WeekdaysField';
import { optionsFrom } from '../common/optionsFrom';

const REPEAT_OPTIONS = optionsFrom(REPEATS, 'reminders.repeats');

/** The reminder form's `repeat` field and the fields that depend on its value. */
export default function RepeatFields({ form }) {
  const { t } = useTranslation();
  const { repeat, start, weekdays } = form.values;
  const startDate = start?.split('T')[0];

  function changeRepeat(newRepeat) {
    form.set({ repeat: newRepeat });
    if (newRepeat === 'weekly' && weekdays.length === 0 && startDate) {
      form.set({ weekdays: [weekdayOf(startDate)] });
    }
    // A hidden field must not keep an invalid value: its error could not be displayed.
    if (newRepeat !== 'monthly') form.set({ monthDay: null });
    if (newRepeat === 'none') form.set({ endDate: null });
  }

  return (
    <>
      <ChoiceField
        label={t('reminders.fields.repeat')}
        options={REPEAT_OPTIONS}
        value={repeat}
        onChange={changeRepeat}
      />
      {repeat === 'weekly' && (
        <WeekdaysField label={t('reminders.fields.weekdays')} {...form.field('weekdays')} />
      )}
      {repeat === 'monthly' && (
        <NumberField
          optional
          label={t('reminders.fields.monthDay')}
          hint={t('reminders.fields.monthDayHint')}
          placeholder={startDate ? String(dayOfMonth(startDate)) : undefined}
          {...form.field('monthDay')}
        />
      )}
      {repeat !== 'none' && (
        <PickerField
          optional
          mode="date"
          label={t('reminders.fields.endDate')}
          {...form.field('endDate')}
        />
      )}
    </>
  );
}
