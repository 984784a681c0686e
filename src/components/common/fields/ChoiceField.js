import ChipChoice from '../ChipChoice';
import Field from './Field';

export default function ChoiceField({ label, hint, error, options, value, onChange }) {
  return (
    <Field label={label} hint={hint} error={error}>
      <ChipChoice label={label} options={options} value={value} onChange={onChange} />
    </Field>
  );
}
