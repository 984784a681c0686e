import { useRef, useState } from 'react';
import { useServices } from './useServices';

/**
 * Returns `[run, busy]` for an async action. A second tap while it runs does nothing, and a
 * failure goes to `onError`, or else to a toast.
 */
export function useAction(action, onError) {
  const { notices } = useServices();
  const [busy, setBusy] = useState(false);
  // Two taps can land before the next render, so state alone wouldn't stop the second.
  const running = useRef(false);

  async function run(...args) {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    try {
      await action(...args);
    } catch (error) {
      (onError ?? notices.report)(error);
    }
    running.current = false;
    setBusy(false);
  }

  return [run, busy];
}
