import { useEffect, useEffectEvent, useRef, useState } from 'react';
import * as v from 'valibot';
import { wordError, wordIssue } from '../i18n/errors';
import { Cancelled, Refusal } from '../utils/refusal';
import { useAction } from './useAction';
import { useGoBack } from './useGoBack';
import { useLeaveGuard } from './useLeaveGuard';

const differs = (a, b) => JSON.stringify(a ?? '') !== JSON.stringify(b ?? '');

/**
 * A form's draft, errors and saving. `save(values, changed)` gets what `schema` makes of the
 * draft, and the names of the fields that the user changed. Once it or `remove` succeeds the form
 * goes back (to `parent`, if opened by a link) or calls `onSaved(result)`. A failure keeps the
 * draft.
 */
export function useForm({ schema, initial, save, remove, parent, onSaved, guarded = true }) {
  const goBack = useGoBack(parent);
  const [untouched] = useState(initial);
  const [values, setValues] = useState(untouched);
  const [errors, setErrors] = useState({});
  const [failure, setFailure] = useState(null);
  const [outcome, setOutcome] = useState(null);
  const [inputs] = useState(() => new Map());
  const finished = useRef(false);

  const changed = Object.keys(values).filter((name) => differs(values[name], untouched[name]));
  useLeaveGuard(guarded && changed.length > 0 && !outcome);

  // In an effect, so that the guard is down by the time the screen is left.
  const leave = useEffectEvent(() =>
    outcome.saved && onSaved ? onSaved(outcome.result) : goBack(),
  );
  useEffect(() => {
    if (outcome) leave();
  }, [outcome]);

  function showErrors(found) {
    setErrors(found);
    inputs.get(Object.keys(found)[0])?.focus();
  }

  function showFailure(error) {
    if (error instanceof Cancelled) return;
    if (!(error instanceof Refusal)) console.error(error);
    const field = error.details?.field;
    if (field in values) showErrors({ [field]: wordError(error) });
    else setFailure(wordError(error));
  }

  const [finishWith, busy] = useAction(async (work, saved) => {
    if (finished.current) return;
    setFailure(null);
    const result = await work();
    finished.current = true;
    setOutcome({ saved, result });
  }, showFailure);

  function submit() {
    const { success, output, issues } = v.safeParse(schema, values, { abortPipeEarly: true });
    if (success) return finishWith(() => save(output, changed), true);
    showErrors(Object.fromEntries(issues.map((issue) => [issue.path[0].key, wordIssue(issue)])));
  }

  function set(fields) {
    setValues((draft) => ({ ...draft, ...fields }));
    setErrors((shown) =>
      Object.fromEntries(Object.entries(shown).filter(([name]) => !(name in fields))),
    );
  }

  return {
    values,
    errors,
    changed,
    failure,
    busy,
    parent,
    set,
    submit,
    remove: remove && (() => finishWith(remove, false)),
    /** The props that tie a field component to `name`. */
    field: (name) => ({
      value: values[name],
      error: errors[name],
      onChange: (value) => set({ [name]: value }),
      inputRef: (input) => void inputs.set(name, input),
    }),
  };
}
