import { useId, useState } from 'react';
import BareInput from './BareInput';
import Field from './Field';
import InputFrame from './InputFrame';

/** Further props go to the `TextInput`. `children`, such as suggestions, stand under it. */
export default function TextField({
  label,
  optional,
  hint,
  error,
  value,
  onChange,
  inputRef,
  children,
  ...input
}) {
  const noteId = useId();
  const [focused, setFocused] = useState(false);
  return (
    <Field label={label} optional={optional} hint={hint} error={error} noteId={noteId}>
      <InputFrame $focused={focused} $invalid={Boolean(error)}>
        <BareInput
          ref={inputRef}
          aria-label={label}
          aria-invalid={Boolean(error)}
          aria-describedby={error || hint ? noteId : undefined}
          value={value ?? ''}
          onChangeText={onChange}
          onFocusChange={setFocused}
          {...input}
        />
      </InputFrame>
      {children}
    </Field>
  );
}
