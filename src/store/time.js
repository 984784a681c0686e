/** The one clock that screens and planners follow: `{today, time, zone}`. */
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import { MINUTE_MS, dayPart, timePart } from '../utils/days';
import { wallClockAt } from '../utils/wallClock';

export function createTimeStore({ clock, appState }) {
  function read() {
    const zone = clock.zone();
    const shown = wallClockAt(clock.now(), zone);
    return { today: dayPart(shown), time: timePart(shown), zone };
  }

  const { setState, ...readable } = createStore(read);
  let cancelTick;

  // Each minute, not once at midnight: that also follows a corrected clock or a new zone.
  function tick() {
    cancelTick?.();
    cancelTick = clock.after(MINUTE_MS - (clock.now() % MINUTE_MS), tick);
    const now = read();
    if (!shallow(now, readable.getState())) setState(now);
  }

  function start() {
    tick();
    const stopWatching = appState.watch(tick);
    return () => {
      cancelTick();
      stopWatching();
    };
  }

  return { ...readable, start };
}
