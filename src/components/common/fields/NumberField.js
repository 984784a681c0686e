import { useState } from 'react';
import { formatNumber } from '../../../i18n/format';
import { readNumber } from '../../../i18n/readNumber';
import TextField from './TextField';

/** Its value is a number, null when blank, or NaN while the text doesn't fit the locale. */
export default function NumberField({ value = null, onChange, decimal, ...field }) {
  const [typed, setTyped] = useState('');
  const formatted = value === null ? '' : formatNumber(value);

  function type(text) {
    setTyped(text);
    onChange(readNumber(text));
  }

  return (
    <TextField
      inputMode={decimal ? 'decimal' : 'numeric'}
      value={Object.is(readNumber(typed), value) ? typed : formatted}
      onChange={type}
      {...field}
    />
  );
}
