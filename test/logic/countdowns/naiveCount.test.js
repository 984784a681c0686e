/** Checks labels against a count that turns calendar pages one by one and shares no app code. */
import * as fc from 'fast-check';
import { dLabel } from '../../../src/i18n/countdowns';
import { standingOf } from '../../../src/rules/countdowns';
import { createTimeStore } from '../../../src/store/time';

const ZONES = [
  'UTC',
  'America/Los_Angeles',
  'America/Santiago',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
  'Asia/Kathmandu',
  'Asia/Seoul',
];

const isLeap = (year) => year % 4 === 0 && (year % 100 !== 0 || year % 400 === 0);
const monthLength = (year, month) =>
  [31, isLeap(year) ? 29 : 28, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31][month - 1];
const written = (page) => page.map((part) => String(part).padStart(2, '0')).join('-');

function turn([year, month, day]) {
  if (day < monthLength(year, month)) return [year, month, day + 1];
  return month < 12 ? [year, month + 1, 1] : [year + 1, 1, 1];
}

function turnUntil(from, reached) {
  let [page, turns] = [from, 0];
  while (!reached(page)) [page, turns] = [turn(page), turns + 1];
  return { page, turns };
}

function naively(today, first, yearly) {
  const is = (wanted) => (page) => written(page) === written(wanted);
  if (!yearly && written(first) < written(today)) {
    return { label: `D+${turnUntil(first, is(today)).turns}`, date: written(first), years: null };
  }
  const isAnniversary = ([year, month, day]) =>
    year >= first[0] && month === first[1] && day === Math.min(first[2], monthLength(year, month));
  const { page, turns } = turnUntil(today, yearly ? isAnniversary : is(first));
  return { label: `D-${turns || 'Day'}`, date: written(page), years: page[0] - first[0] || null };
}

const QUARTER_HOUR = 900_000;
const quarterHours = (from, to) =>
  fc.integer({ min: Date.UTC(from) / QUARTER_HOUR, max: Date.UTC(to) / QUARTER_HOUR });

// Every zone's midnight is on a quarter hour, so these land on it or a millisecond before it.
const instants = fc
  .tuple(
    fc.oneof(quarterHours(2024, 2032), quarterHours(2098, 2102)),
    fc.integer({ min: -1, max: 0 }),
  )
  .map(([quarters, nudge]) => quarters * QUARTER_HOUR + nudge);

const monthDays = fc.oneof(
  fc.tuple(fc.integer({ min: 1, max: 12 }), fc.integer({ min: 1, max: 31 })),
  fc.constantFrom([2, 29], [12, 31], [1, 1], null),
);

const localDay = (instant, timeZone) => new Date(instant).toLocaleDateString('sv', { timeZone });

const appDay = (instant, zone) =>
  createTimeStore({ clock: { now: () => instant, zone: () => zone } }).getState().today;

describe.each(ZONES)('in %s', (zone) => {
  test('labels and roll-over match a day-by-day count', () => {
    const property = fc.property(
      instants,
      fc.integer({ min: -8, max: 3 }),
      monthDays,
      fc.boolean(),
      (instant, yearsAway, monthDay, repeatYearly) => {
        const today = localDay(instant, zone).split('-').map(Number);
        const year = today[0] + yearsAway;
        const [month, day] = monthDay ?? today.slice(1);
        const first = [year, month, Math.min(day, monthLength(year, month))];

        const countdown = { date: written(first), repeatYearly, category: 'birthday' };
        const { days, date, years } = standingOf(countdown, appDay(instant, zone));

        expect({ label: dLabel(days), date, years }).toEqual(naively(today, first, repeatYearly));
      },
    );
    fc.assert(property, { seed: 20270510 + ZONES.indexOf(zone), numRuns: 200 });
  });

  test('hour by hour through a year of clock changes, the count drops one at a time', () => {
    const countdown = { date: '2028-06-01' };
    const counts = [];
    for (let at = Date.UTC(2027, 0); at < Date.UTC(2028, 0); at += 4 * QUARTER_HOUR) {
      const { days } = standingOf(countdown, appDay(at, zone));
      if (days !== counts.at(-1)) counts.push(days);
    }

    expect(counts.length).toBeGreaterThanOrEqual(365);
    expect(counts).toEqual(counts.map((_, index) => counts[0] - index));
  });
});
