import { useId } from 'react';
import { useTranslation } from 'react-i18next';
import DateTimeInput from '../../../device/DateTimeInput';
import Column from '../Column';
import IconButton from '../IconButton';
import Field from './Field';
import InputFrame from './InputFrame';

/** A date (`mode` "date") or a time ("time"), through the platform's own picker. */
export default function PickerField({
  mode,
  label,
  optional,
  hint,
  error,
  value,
  onChange,
  inputRef,
}) {
  const { t } = useTranslation();
  const noteId = useId();
  return (
    <Field label={label} optional={optional} hint={hint} error={error} noteId={noteId}>
      <InputFrame $invalid={Boolean(error)}>
        <Column $grow>
          <DateTimeInput
            ref={inputRef}
            mode={mode}
            label={label}
            placeholder={t('common.choose')}
            invalid={Boolean(error)}
            describedBy={error || hint ? noteId : undefined}
            value={value}
            onChange={onChange}
          />
        </Column>
        {optional && value ? (
          <IconButton
            icon="close-circle"
            tone="muted"
            label={t('common.clear', { label })}
            onPress={() => onChange(null)}
          />
        ) : null}
      </InputFrame>
    </Field>
  );
}
