import { WEEKDAYS } from '@hearthday/protocol';
import { formatWeekday } from '../../../i18n/format';
import Chip from '../Chip';
import ChipRow from '../ChipRow';
import Field from './Field';

/** Any number of weekdays, in order. */
export default function WeekdaysField({ label, hint, error, value, onChange }) {
  const toggle = (toggled) =>
    onChange(WEEKDAYS.filter((weekday) => value.includes(weekday) !== (weekday === toggled)));

  return (
    <Field label={label} hint={hint} error={error}>
      <ChipRow role="group" aria-label={label}>
        {WEEKDAYS.map((weekday) => (
          <Chip
            key={weekday}
            role="checkbox"
            aria-label={formatWeekday(weekday, 'long')}
            aria-checked={value.includes(weekday)}
            label={formatWeekday(weekday)}
            chosen={value.includes(weekday)}
            onPress={() => toggle(weekday)}
          />
        ))}
      </ChipRow>
    </Field>
  );
}
