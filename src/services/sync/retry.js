/** Retries with exponential backoff and jitter. */

const INITIAL_BACKOFF_MS = 1000;
export const MAX_BACKOFF_MS = 30_000;

/** Returns 50–100% of a delay that doubles with `failureCount`, up to `maxBackoffMs`. */
export function computeBackoffMs(failureCount, random, maxBackoffMs = MAX_BACKOFF_MS) {
  const delayMs = Math.min(maxBackoffMs, INITIAL_BACKOFF_MS * 2 ** (failureCount - 1));
  return Math.round(delayMs * (0.5 + random() / 2));
}

/** Creates a job that calls `runTask` on request, never concurrently, and retries it on failure. */
export function createRetryJob({ clock, random, connectivity }, { runTask, getMaxBackoffMs }) {
  const job = { runImmediately, requestRun, stop };
  let failureCount = 0;
  let isRunning = false;
  let isStopped = false;
  // `runImmediately` or `requestRun`, if one was called during the current attempt.
  let deferredCall = null;
  let cancelBackoff = null;

  function handleSuccess() {
    failureCount = 0;
    connectivity.recordSuccess(job);
  }

  function handleFailure(error) {
    failureCount += 1;
    const backoffMs = computeBackoffMs(failureCount, random, getMaxBackoffMs());
    cancelBackoff = clock.after(Math.max(backoffMs, error.retryAfterMs ?? 0), runImmediately);
    connectivity.recordFailure(job, error);
  }

  async function runAttempt() {
    let failure = null;
    isRunning = true;
    deferredCall = null;
    try {
      await runTask();
    } catch (error) {
      failure = error;
    }
    isRunning = false;
    if (isStopped) return;
    if (failure) handleFailure(failure);
    else handleSuccess();
    deferredCall?.();
  }

  /** Cancels any backoff and runs the task, after the current attempt if there is one. */
  function runImmediately() {
    cancelBackoff?.();
    cancelBackoff = null;
    if (isRunning) deferredCall = runImmediately;
    else if (!isStopped) runAttempt();
  }

  /** Like `runImmediately`, but leaves an active backoff in effect. */
  function requestRun() {
    if (isRunning) deferredCall ??= requestRun;
    else if (!cancelBackoff) runImmediately();
  }

  function stop() {
    isStopped = true;
    cancelBackoff?.();
    connectivity.removeJob(job);
  }

  return job;
}
