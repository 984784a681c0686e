import { ascending } from '../utils/order';

/** Returns the unchecked slot row with the earliest `pickupTime` at or after `time`, if any. */
export function findNextPickup(agendaRows, time) {
  return agendaRows
    .filter(({ kind, done, item }) => kind === 'slot' && !done && item.pickupTime !== null)
    .sort((a, b) => ascending(a.item.pickupTime, b.item.pickupTime))
    .find(({ item }) => item.pickupTime >= time);
}
