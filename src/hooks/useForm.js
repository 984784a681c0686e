import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import * as v from 'valibot';
import { wordError, wordIssue } from '../i18n/errors';
import { Cancelled, Refusal } from '../utils/refusal';
import { useAction } from './useAction';
import { useGoBack } from './useGoBack';
import { useLeaveGuard } from './useLeaveGuard';

const isSameValue = (a, b) => JSON.stringify(a ?? '') === JSON.stringify(b ?? '');

/**
 * Manages a form's values, errors and submission. `save(output)` receives the values as parsed by
 * `schema`. After it succeeds the form calls `onSaved(result)`, and after `remove` succeeds,
 * `onRemoved()`. Both default to navigating back (to `parent` if the history is empty). A failure
 * keeps the values.
 */
export function useForm({
  schema,
  initial,
  save,
  remove,
  parent,
  onSaved,
  onRemoved,
  guarded = true,
}) {
  const goBack = useGoBack(parent);
  const [initialValues] = useState(initial);
  const [values, setValues] = useState(initialValues);
  const [errors, setErrors] = useState({});
  const [failure, setFailure] = useState(null);
  const [completion, setCompletion] = useState(null);
  const [inputsByName] = useState(() => new Map());
  const [handlersByName] = useState(() => new Map());
  const isCompleted = useRef(false);

  const isDirty = Object.keys(values).some(
    (name) => !isSameValue(values[name], initialValues[name]),
  );
  useLeaveGuard(guarded && isDirty && !completion);

  // Navigation runs in an effect so that the leave guard is already disabled.
  const navigateAway = useEffectEvent(({ onSuccess = goBack, result }) => onSuccess(result));
  useEffect(() => {
    if (completion) navigateAway(completion);
  }, [completion]);

  function showErrors(errorsByName) {
    const [firstName] = Object.keys(errorsByName);
    setErrors(errorsByName);
    inputsByName.get(firstName)?.focus();
    // On a phone, `role="alert"` does not announce the text.
    AccessibilityInfo.announceForAccessibility(errorsByName[firstName]);
  }

  function showFailure(error) {
    if (error instanceof Cancelled) return;
    if (!(error instanceof Refusal)) console.error(error);
    const field = error.details?.field;
    const message = wordError(error);
    if (field in values) {
      showErrors({ [field]: message });
    } else {
      setFailure(message);
      AccessibilityInfo.announceForAccessibility(message);
    }
  }

  const [completeForm, busy] = useAction(async (runMutation, onSuccess) => {
    if (isCompleted.current) return;
    setErrors({});
    setFailure(null);
    const result = await runMutation();
    isCompleted.current = true;
    setCompletion({ onSuccess, result });
  }, showFailure);

  function submitForm() {
    const { success, output, issues } = v.safeParse(schema, values, { abortPipeEarly: true });
    if (success) return completeForm(() => save(output), onSaved);
    showErrors(Object.fromEntries(issues.map((issue) => [issue.path[0].key, wordIssue(issue)])));
  }

  function setFields(fields) {
    setValues((currentValues) => ({ ...currentValues, ...fields }));
    setErrors((currentErrors) =>
      Object.fromEntries(Object.entries(currentErrors).filter(([name]) => !(name in fields))),
    );
  }

  // A field's handlers keep their identity, so a change to one field does not re-render the rest.
  function getFieldHandlers(name) {
    if (!handlersByName.has(name)) {
      handlersByName.set(name, {
        onChange: (value) => setFields({ [name]: value }),
        inputRef: (input) => void inputsByName.set(name, input),
      });
    }
    return handlersByName.get(name);
  }

  return {
    values,
    hasFieldErrors: Object.keys(errors).length > 0,
    failure,
    busy,
    isEditing: !busy && !completion,
    parent,
    set: setFields,
    submit: submitForm,
    remove: remove && (() => completeForm(remove, onRemoved)),
    /** Returns the props that bind a field component to the value `name`. */
    field: (name) => ({
      value: values[name],
      error: errors[name],
      ...getFieldHandlers(name),
    }),
  };
}
