/** What services and screens tell or ask the user: one toast and one question at a time. */
import { createStore } from 'zustand/vanilla';
import { wordError } from '../i18n/errors';
import { Cancelled, Refusal } from '../utils/refusal';

export function createNoticeStore() {
  const { setState, ...readable } = createStore(() => ({ toast: null, question: null }));

  const tell = (text, tone = 'info') => setState({ toast: { text, tone } });

  return {
    ...readable,
    tell,
    clearToast: () => setState({ toast: null }),

    /** Says why an action failed. */
    report(error) {
      if (error instanceof Cancelled) return;
      if (!(error instanceof Refusal)) console.error(error);
      tell(wordError(error), 'error');
    },

    /** Asks `{title, message, confirmLabel, cancelLabel, destructive}`; resolves to yes or no. */
    ask(question) {
      readable.getState().question?.answer(false);
      return new Promise((resolve) => {
        const answer = (confirmed) => {
          setState({ question: null });
          resolve(confirmed);
        };
        setState({ question: { ...question, answer } });
      });
    },
  };
}
