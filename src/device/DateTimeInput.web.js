/** The browser's date or time input. Its value is null when empty and '' when half filled. */
import { useImperativeHandle, useLayoutEffect, useRef } from 'react';
import { useTheme } from 'styled-components/native';
import { FIRST_DAY, LAST_DAY } from '../utils/days';

const LIMITS = { date: { min: FIRST_DAY, max: LAST_DAY } };

const valueOf = (input) => input.value || (input.validity.badInput ? '' : null);

export default function DateTimeInput({ mode, value, onChange, label, invalid, describedBy, ref }) {
  const theme = useTheme();
  const inputRef = useRef(null);
  useImperativeHandle(ref, () => inputRef.current);

  // Not React's `value`: writing to the input wipes the parts that are already typed.
  useLayoutEffect(() => {
    if (valueOf(inputRef.current) !== value) inputRef.current.value = value ?? '';
  }, [value]);

  function report({ target }) {
    if (valueOf(target) !== value) onChange(valueOf(target));
  }

  return (
    <input
      ref={inputRef}
      type={mode}
      {...LIMITS[mode]}
      aria-label={label}
      aria-invalid={invalid}
      aria-describedby={describedBy}
      onInput={report}
      // No input event marks the step between empty and half filled.
      onKeyUp={report}
      onBlur={report}
      style={{
        flex: 1,
        alignSelf: 'stretch',
        minWidth: 0,
        minHeight: 48,
        padding: '0 14px',
        border: 0,
        borderRadius: 'inherit',
        outlineColor: theme.colors.accent,
        background: 'none',
        color: value === null ? theme.colors.muted : theme.colors.text,
        colorScheme: theme.dark ? 'dark' : 'light',
        fontFamily: theme.fonts.regular,
        fontSize: 16,
      }}
    />
  );
}
