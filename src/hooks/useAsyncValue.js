import { useEffect, useState } from 'react';

/**
 * Calls the async `loadValue` on mount, on `reloadValue()` and whenever its identity changes, so pass a
 * memoized function. Returns `{value, error, isLoading, reloadValue}`; a superseded result is ignored.
 */
export function useAsyncValue(loadValue) {
  const [reloadCount, setReloadCount] = useState(0);
  const [result, setResult] = useState(null);

  useEffect(() => {
    let isLatestCall = true;
    loadValue().then(
      (value) => isLatestCall && setResult({ value }),
      (error) => isLatestCall && setResult({ error }),
    );
    return () => {
      isLatestCall = false;
    };
  }, [loadValue, reloadCount]);

  function reloadValue() {
    setResult(null);
    setReloadCount(reloadCount + 1);
  }

  return { ...result, isLoading: result === null, reloadValue };
}
