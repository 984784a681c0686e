/** What a countdown shows on a given day. */
import { addDays, anniversaryFrom, dayGap, sameDayIn, yearOf } from '../utils/days';
import { memoizePerRecord } from '../utils/memoize';
import { compareText } from '../utils/text';

export const COUNTDOWN_CATEGORIES = [
  'birthday',
  'anniversary',
  'holiday',
  'trip',
  'school',
  'other',
];

// A leap year, so that 29 February fits.
const UNKNOWN_YEAR = 2000;
const MILESTONE_DAYS = 100;

/** Birthdays and anniversaries come round each year, and are numbered. */
export const countsYears = (category) => category === 'birthday' || category === 'anniversary';

/** Only a yearly date can do without its year. */
export function withYearSettled(countdown) {
  if (!countdown.yearUnknown) return countdown;
  return countdown.repeatYearly
    ? { ...countdown, date: sameDayIn(UNKNOWN_YEAR, countdown.date) }
    : { ...countdown, yearUnknown: false };
}

/** The next 100th day or whole year since `date`, today included. A year wins a tie. */
export function nextMilestone(date, today) {
  const days = Math.ceil(dayGap(date, today) / MILESTONE_DAYS) * MILESTONE_DAYS;
  const byDays = addDays(date, days);
  const byYears = anniversaryFrom(date, today);
  return byYears <= byDays
    ? { date: byYears, years: yearOf(byYears) - yearOf(date) }
    : { date: byDays, days };
}

/**
 * Where a countdown stands on `today`: the `date` it counts to, the `days` left (negative once
 * past) and, where it is known, the age or anniversary number reached in `years`.
 */
export function computeStanding(countdown, today) {
  const date = countdown.repeatYearly ? anniversaryFrom(countdown.date, today) : countdown.date;
  const years = yearOf(date) - yearOf(countdown.date);
  const isNumbered = years > 0 && countsYears(countdown.category) && !countdown.yearUnknown;
  return { countdown, date, days: dayGap(today, date), years: isNumbered ? years : null };
}

/** Caches one day per countdown. For any day but today, call `computeStanding`. */
export const standingOf = memoizePerRecord(computeStanding);

const byNearness = (a, b) =>
  Number(a.days < 0) - Number(b.days < 0) ||
  Math.abs(a.days) - Math.abs(b.days) ||
  compareText(a.countdown.title, b.countdown.title);

/** D-Day and upcoming, nearest first; then past, most recent first. */
export const standingsInOrder = (countdowns, today) =>
  countdowns.map((countdown) => standingOf(countdown, today)).sort(byNearness);
