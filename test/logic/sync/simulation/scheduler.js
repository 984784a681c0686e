/** Virtual timers for the simulation. They advance only while no real I/O is in flight. */
import { createManualClock } from '../../../support/manualClock';
import { settle } from '../../../support/testDevice';

const TICK_MS = 250;

export function createScheduler() {
  const clock = createManualClock();
  const pendingIo = new Set();

  async function waitForIo() {
    await settle();
    while (pendingIo.size > 0) {
      await Promise.allSettled(pendingIo);
      await settle();
    }
  }

  async function advanceTime(durationMs) {
    for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += TICK_MS) {
      await waitForIo();
      clock.advance(TICK_MS);
    }
    await waitForIo();
  }

  return {
    setTimer: clock.after,
    sleep: (durationMs) => new Promise((resolve) => clock.after(durationMs, resolve)),
    advanceTime,

    /** Pauses virtual time until `promise` settles. */
    trackIo(promise) {
      pendingIo.add(promise);
      return promise.finally(() => pendingIo.delete(promise));
    },

    /** Advances virtual time until `promise` settles, then returns it. */
    async advanceUntilSettled(promise) {
      let isSettled = false;
      Promise.allSettled([promise]).then(() => {
        isSettled = true;
      });
      while (!isSettled) await advanceTime(TICK_MS);
      return promise;
    },
  };
}
