import * as fc from 'fast-check';
import { planNotifications } from '../../../src/rules/notifications/planner';
import { REPEATS, occurrenceFrom, occurrenceUntil } from '../../../src/rules/repeats';
import { DAYS, naiveOccurrences } from '../../support/naiveCalendar';
import { householdOf } from '../../support/records';

const dayAmong = (days) => fc.nat(days.length - 1).map((index) => days[index].text);

const EARLY_DAYS = DAYS.filter(({ text }) => text < '2029');
const anyDay = fc.oneof(
  dayAmong(EARLY_DAYS),
  dayAmong(EARLY_DAYS.filter(({ date }) => date >= 28 || date === 1)),
  fc.constantFrom('2024-02-29', '2027-02-28', '2028-02-28', '2028-02-29'),
);

const anyRepeat = {
  start: fc
    .tuple(anyDay, fc.constantFrom('00:00', '00:30', '01:30', '02:00', '02:30', '07:00', '23:30'))
    .map((parts) => parts.join('T')),
  repeat: fc.constantFrom(...REPEATS),
  weekdays: fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1 }),
  monthDay: fc.oneof(fc.integer({ min: 1, max: 31 }), fc.integer({ min: 28, max: 31 })),
};

test.each([
  [
    'monthly on the 31st',
    { start: '2027-01-31T09:00', repeat: 'monthly', monthDay: 31 },
    '2027-02-01',
    '2027-02-28',
  ],
  [
    'the same in a leap year',
    { start: '2028-01-31T09:00', repeat: 'monthly', monthDay: 31 },
    '2028-02-01',
    '2028-02-29',
  ],
  [
    'monthly from 30 January',
    { start: '2027-01-30T09:00', repeat: 'monthly' },
    '2027-01-31',
    '2027-02-28',
  ],
  [
    'the month after that',
    { start: '2027-01-30T09:00', repeat: 'monthly' },
    '2027-03-01',
    '2027-03-30',
  ],
  [
    'yearly from 29 February',
    { start: '2024-02-29T09:00', repeat: 'yearly' },
    '2027-01-01',
    '2027-02-28',
  ],
  [
    'the leap year after that',
    { start: '2024-02-29T09:00', repeat: 'yearly' },
    '2027-03-01',
    '2028-02-29',
  ],
  [
    'Thursdays from a Monday',
    { start: '2027-05-10T09:00', repeat: 'weekly', weekdays: [4] },
    '2027-01-01',
    '2027-05-13',
  ],
  [
    'on the end date',
    { start: '2027-05-10T09:00', repeat: 'daily', endDate: '2027-05-12' },
    '2027-05-12',
    '2027-05-12',
  ],
  [
    'after the end date',
    { start: '2027-05-10T09:00', repeat: 'daily', endDate: '2027-05-12' },
    '2027-05-13',
    null,
  ],
  ['after the calendar ends', { start: '1900-01-01T09:00', repeat: 'yearly' }, '2199-01-02', null],
])('next occurrence: %s', (_, fields, from, expected) => {
  const [reminder] = householdOf({ reminders: [{ title: 'Rent', ...fields }] }).reminders;
  expect(occurrenceFrom(reminder, from)).toBe(expected);
});

test('the occurrences either side of any day match a day-by-day walk', () => {
  const anyReminder = fc.record({ ...anyRepeat, endDate: fc.option(anyDay, { freq: 2 }) });
  fc.assert(
    fc.property(anyReminder, anyDay, (reminder, day) => {
      const all = naiveOccurrences(reminder);
      expect(occurrenceFrom(reminder, day)).toBe(all.find((other) => other >= day) ?? null);
      expect(occurrenceUntil(reminder, day)).toBe(all.findLast((other) => other <= day) ?? null);
    }),
    { seed: 1, numRuns: 2000 },
  );
});

const HOUR = 3_600_000;

// A zone's clock change, with its offsets in hours before and after.
const CLOCK_CHANGES = [
  ['America/Los_Angeles', '2027-03-14T10:00Z', -8, -7],
  ['America/Los_Angeles', '2027-11-07T09:00Z', -7, -8],
  ['America/Santiago', '2027-04-04T03:00Z', -3, -4],
  ['America/Santiago', '2027-09-05T04:00Z', -4, -3],
  ['Australia/Lord_Howe', '2027-04-03T15:00Z', 11, 10.5],
  ['Australia/Lord_Howe', '2027-10-02T15:30Z', 10.5, 11],
  ['Pacific/Kiritimati', '2027-12-31T10:00Z', 14, 14],
];

test.each(CLOCK_CHANGES)(
  'notifications keep their wall-clock time in %s around %s',
  (zone, changeAt, before, after) => {
    const change = Date.parse(changeAt);
    const isNear = (at) => at < change + 10 * 24 * HOUR;
    function naiveInstant(dateTime) {
      const [early, late] = [before, after].map(
        (offset) => Date.parse(`${dateTime}Z`) - offset * HOUR,
      );
      return early >= change && late >= change ? late : early;
    }

    const anyReminder = fc.record({
      ...anyRepeat,
      repeat: fc.constantFrom('daily', 'weekly', 'monthly'),
    });
    const anyMinutes = fc.oneof(
      fc.integer({ min: -90, max: 90 }),
      fc.integer({ min: -5000, max: 5000 }),
    );
    fc.assert(
      fc.property(anyReminder, anyMinutes, (reminder, minutes) => {
        const now = change + minutes * 60_000;
        const household = householdOf({ reminders: [{ ...reminder, title: 'Dose' }] });
        const expected = naiveOccurrences(reminder)
          .map((day) => naiveInstant(day + reminder.start.slice(10)))
          .filter((at) => at > now);
        const planned = planNotifications(household, now, zone).map(({ at }) => at);
        expect(planned.filter(isNear)).toEqual(expected.filter(isNear));
      }),
      { seed: 2, numRuns: 100 },
    );
  },
);
