/** A vehicle's odometer readings, and the pace that they show. */
import { addDays, dayGap } from '../utils/days';

const PACE_WINDOW_DAYS = 90;
const ASSUMED_PACE = { km: 40, days: 1, assumed: true };
const FRESH_DAYS = 30;

/** The vehicle covers `km` in `days`. Left as a fraction, so that rounding up is exact. */
export function paceOf({ odometerHistory }, today) {
  const since = addDays(today, -PACE_WINDOW_DAYS);
  const oldest = odometerHistory.find(({ date }) => date >= since);
  const latest = odometerHistory.at(-1);
  if (!oldest || oldest.date === latest.date) return ASSUMED_PACE;
  return { km: latest.km - oldest.km, days: dayGap(oldest.date, latest.date), assumed: false };
}

/** Days since the latest reading, or null without one. */
export function readingAge({ odometerHistory }, today) {
  const latest = odometerHistory.at(-1);
  return latest ? Math.max(0, dayGap(latest.date, today)) : null;
}

export function needsReading(vehicle, today) {
  const age = readingAge(vehicle, today);
  return age === null || age > FRESH_DAYS;
}

/** The reading that a new one contradicts: a higher one up to its day, or a lower one after it. */
export const readingAgainst = ({ odometerHistory }, { date, km }) =>
  odometerHistory.findLast((other) => other.date <= date && other.km > km) ??
  odometerHistory.find((other) => other.date > date && other.km < km);

const withHistory = (vehicle, odometerHistory) => ({
  ...vehicle,
  odometerHistory,
  odometerKm: odometerHistory.at(-1)?.km ?? 0,
});

/** A reading replaces that of the same day. */
export const withReading = (vehicle, { date, km }) =>
  withHistory(vehicle, [
    ...vehicle.odometerHistory.filter((other) => other.date < date),
    { date, km },
    ...vehicle.odometerHistory.filter((other) => other.date > date),
  ]);

export const withoutLatestReading = (vehicle) =>
  withHistory(vehicle, vehicle.odometerHistory.slice(0, -1));
