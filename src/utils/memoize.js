/** Repeats the last result for as long as the arguments stay the same. */
export function memoizeLast(compute) {
  let last = null;
  return (...args) => {
    if (!last || args.some((arg, index) => arg !== last.args[index])) {
      last = { args, result: compute(...args) };
    }
    return last.result;
  };
}

/** `memoizeLast` for each record, so a change to one record recomputes that one only. */
export function memoizePerRecord(compute) {
  const results = new WeakMap();
  return (record, arg) => {
    const known = results.get(record);
    if (known && known.arg === arg) return known.result;
    const result = compute(record, arg);
    results.set(record, { arg, result });
    return result;
  };
}
