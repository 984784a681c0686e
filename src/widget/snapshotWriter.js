/** Follows the stores, and stores and draws a new snapshot after each change. */
import { createTurns } from '../utils/inTurn';
import { Refusal } from '../utils/refusal';
import { takeSnapshot, writeSnapshot } from './snapshot';

// The widget is hidden while the app is in front, so the screen gets to answer first.
const SETTLE_MS = 1000;

/** Returns a function that stops it. */
export function startSnapshotWriter({ records, time, notices, storage, clock, appState, draw }) {
  const inTurn = createTurns();
  let cancelWait;

  async function write() {
    const household = records.getState();
    if (household.status !== 'ready') return;
    const snapshot = takeSnapshot(household, time.getState(), clock.now());
    await Promise.all([writeSnapshot(storage, snapshot), draw(snapshot)]);
  }

  const writeNow = () =>
    inTurn(write).catch((cause) => notices.report(new Refusal('widget.updateFailed', { cause })));

  function onChange() {
    cancelWait?.();
    // Android stops timers in the background, so there it can't wait.
    if (appState.isActive()) cancelWait = clock.after(SETTLE_MS, writeNow);
    else writeNow();
  }

  const stops = [
    records.subscribe(onChange),
    time.subscribe((now, before) => {
      if (now.today !== before.today || now.zone !== before.zone) onChange();
    }),
    appState.watch(onChange),
    () => cancelWait?.(),
  ];
  onChange();
  return () => stops.forEach((stop) => stop());
}
