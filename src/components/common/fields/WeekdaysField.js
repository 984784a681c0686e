import Chip from '../Chip';
import ChipRow from '../ChipRow';
import { getWeekdayOptions } from '../weekdayOptions';
import Field from './Field';

/** A multiple choice of weekdays. `value` is a sorted array of weekday numbers. */
export default function WeekdaysField({ label, hint, error, value, onChange }) {
  function toggleWeekday(weekday) {
    if (value.includes(weekday)) onChange(value.filter((other) => other !== weekday));
    else onChange([...value, weekday].sort());
  }

  return (
    <Field label={label} hint={hint} error={error}>
      <ChipRow role="group" aria-label={label}>
        {getWeekdayOptions().map(({ value: weekday, ...chipProps }) => (
          <Chip
            key={weekday}
            role="checkbox"
            aria-checked={value.includes(weekday)}
            isSelected={value.includes(weekday)}
            onPress={() => toggleWeekday(weekday)}
            {...chipProps}
          />
        ))}
      </ChipRow>
    </Field>
  );
}
