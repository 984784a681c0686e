/** A clock that moves only when told to, starting at the ISO instant `at`. */
export function createManualClock(at = '2027-05-10T08:00:00Z', startZone = 'UTC') {
  let now = Date.parse(at);
  let zone = startZone;
  const timers = new Set();

  const firstDueBy = (end) =>
    [...timers].filter(({ due }) => due <= end).sort((a, b) => a.due - b.due)[0];

  return {
    now: () => now,
    zone: () => zone,
    after(delay, run) {
      const timer = { due: now + delay, run };
      timers.add(timer);
      return () => timers.delete(timer);
    },
    travelTo(newZone) {
      zone = newZone;
    },
    advance(span) {
      const end = now + span;
      for (let timer = firstDueBy(end); timer; timer = firstDueBy(end)) {
        timers.delete(timer);
        now = timer.due;
        timer.run();
      }
      now = end;
    },
  };
}
