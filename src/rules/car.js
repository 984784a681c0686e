/** When a vehicle's services fall due. */
import { LAST_DAY, addDays, addMonths, dayGap } from '../utils/days';
import { memoizeLast, memoizePerRecord } from '../utils/memoize';
import { groupBy } from '../utils/groupBy';
import { ascending, earliest } from '../utils/order';
import { compareText } from '../utils/text';
import { paceOf } from './odometer';

function dateByKm(kmLeft, pace, today) {
  if (kmLeft === null || pace.km <= 0) return null;
  const days = Math.ceil((Math.max(kmLeft, 0) * pace.days) / pace.km);
  return days <= dayGap(today, LAST_DAY) ? addDays(today, days) : null;
}

/**
 * When `item` is next due: `byKm`, `byTime`, the earlier of them as `date`, and the `kmLeft`, each
 * null where it can't be known; and whether it is `overdue`.
 */
export function nextService(item, vehicle, today) {
  const { intervalKm, intervalMonths, lastDate, lastKm } = item;
  const kmLeft = intervalKm && lastKm !== null ? lastKm + intervalKm - vehicle.odometerKm : null;
  const byKm = dateByKm(kmLeft, paceOf(vehicle, today), today);
  const byTime = intervalMonths && lastDate ? addMonths(lastDate, intervalMonths) : null;
  const date = earliest(byKm, byTime);
  const overdue = (date !== null && date <= today) || (kmLeft !== null && kmLeft <= 0);
  return { item, date, byKm, byTime, kmLeft, overdue };
}

const byUrgency = (a, b) =>
  Number(b.overdue) - Number(a.overdue) ||
  Number(!a.date) - Number(!b.date) ||
  ascending(a.date, b.date) ||
  compareText(a.item.name, b.item.name);

const servicesByVehicle = memoizeLast((serviceItems) => {
  const items = groupBy(serviceItems, ({ vehicleId }) => vehicleId);
  return memoizePerRecord((vehicle, today) =>
    (items.get(vehicle.id) ?? []).map((item) => nextService(item, vehicle, today)).sort(byUrgency),
  );
});

/** `nextService` for each of the vehicle's items, most urgent first. */
export const servicesOf = (household, vehicle, today) =>
  servicesByVehicle(household.serviceItems)(vehicle, today);

/** Whether a service on `date` is the item's latest. An older one never moves `lastDate` back. */
export const isLatestService = ({ lastDate }, date) => lastDate === null || date >= lastDate;

/** `beforeLog` remembers what the service replaced, so that it can be taken back. */
export const withService = (item, { date, km }) => ({
  ...item,
  lastDate: date,
  lastKm: km,
  beforeLog: { lastDate: item.lastDate, lastKm: item.lastKm },
});

export const withoutLatestService = (item) => ({ ...item, ...item.beforeLog, beforeLog: null });
