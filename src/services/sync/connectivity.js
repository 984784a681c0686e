/** Derives `status.offline` from the last result of each retry job. */
import { ApiError } from './apiError';

export function createConnectivityMonitor({ status, notices }) {
  const errorsByJob = new Map();

  function updateOfflineStatus() {
    const offline = [...errorsByJob.values()].some((error) => error instanceof ApiError);
    if (offline !== status.getState().offline) status.setState({ offline });
  }

  /** Skips the backoff of each job whose last error was "unreachable". */
  function retryUnreachableJobs() {
    for (const [job, error] of errorsByJob) {
      if (error.reason === 'unreachable') job.runImmediately();
    }
  }

  function removeJob(job) {
    errorsByJob.delete(job);
    updateOfflineStatus();
  }

  function recordSuccess(job) {
    const hasRecovered = errorsByJob.has(job);
    removeJob(job);
    if (hasRecovered) retryUnreachableJobs();
  }

  function recordFailure(job, error) {
    const isRepeated = error.message === errorsByJob.get(job)?.message;
    errorsByJob.set(job, error);
    updateOfflineStatus();
    // The offline badge covers temporary errors. Others, such as full storage, are reported once.
    if (!error.temporary && !isRepeated) notices.report(error);
  }

  return { recordSuccess, recordFailure, removeJob, retryUnreachableJobs };
}
