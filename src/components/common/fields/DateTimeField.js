import FieldPair from './FieldPair';
import PickerField from './PickerField';

const joined = (day, time) => (day || time ? `${day ?? ''}T${time ?? ''}` : null);

/** A local datetime, picked as a date and a time. With both empty its value is null. */
export default function DateTimeField({
  dateLabel,
  timeLabel,
  optional,
  error,
  value,
  onChange,
  inputRef,
}) {
  const [day, time] = (value ?? 'T').split('T');
  const timeIsWanting = Boolean(day) && !time;
  return (
    <FieldPair minWidth={optional ? 200 : 165}>
      <PickerField
        mode="date"
        label={dateLabel}
        optional={optional}
        value={day || null}
        onChange={(newDay) => onChange(joined(newDay, time))}
        {...(!timeIsWanting && { error, inputRef })}
      />
      <PickerField
        mode="time"
        label={timeLabel}
        optional={optional}
        value={time || null}
        onChange={(newTime) => onChange(joined(day, newTime))}
        {...(timeIsWanting && { error, inputRef })}
      />
    </FieldPair>
  );
}
