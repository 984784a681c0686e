import * as fc from 'fast-check';
import { checkableDays, streaksOf, withCheck, withWeekdays } from '../../../src/rules/routines';
import { SCHEMAS } from '../../../src/rules/schemas';
import { DAYS } from '../../support/naiveCalendar';
import { formErrors, recordOf } from '../../support/records';

const EVERY_DAY = [1, 2, 3, 4, 5, 6, 7];

// 10 May 2027 is a Monday.
const may = (date) => `2027-05-${date}`;

const routineOf = (weekdays, days) =>
  days.reduce(
    (routine, day) => withCheck(routine, day, true),
    recordOf('routines', { name: 'Stretch', weekdays }),
  );

test('three checked days are a streak of 3, and unchecking yesterday leaves 1', () => {
  const routine = routineOf(EVERY_DAY, [12, 10, 11].map(may));
  expect(streaksOf(routine, may(12))).toEqual({ current: 3, best: 3 });
  expect(streaksOf(withCheck(routine, may(11), false), may(12))).toEqual({ current: 1, best: 1 });
});

test('today unchecked does not break a streak, but yesterday does', () => {
  const routine = routineOf(EVERY_DAY, [10, 11].map(may));
  expect(streaksOf(routine, may(12)).current).toBe(2);
  expect(streaksOf(routine, may(13))).toEqual({ current: 0, best: 2 });
});

test('inactive days neither break nor add', () => {
  const routine = routineOf([1, 3, 5], [10, 11, 12, 14].map(may));
  expect(streaksOf(routine, may(16)).current).toBe(3);
  expect(streaksOf(routine, may(17)).current).toBe(3);
  expect(streaksOf(routine, may(18)).current).toBe(0);
});

test('the best streak from before a change of weekdays always stands', () => {
  const changed = withWeekdays(routineOf([1, 3, 5], [10, 12, 14].map(may)), EVERY_DAY);
  expect(streaksOf(changed, may(14))).toEqual({ current: 1, best: 3 });
  expect(withCheck(changed, may(12), false).bestStreak).toBe(3);
});

test('saving the same weekdays in another order is no change', () => {
  const saved = withWeekdays(routineOf([1, 3], [10, 12].map(may)), [3, 1]);
  expect(withCheck(saved, may(12), false).bestStreak).toBe(1);
});

test('the last seven days can be checked', () => {
  expect(checkableDays(may(16))).toEqual([10, 11, 12, 13, 14, 15, 16].map(may));
});

test('stored checks are real days, put in order', () => {
  const stored = (checks) => recordOf('routines', { name: 'Read', weekdays: [1], checks }).checks;
  expect(stored([may(31), '2024-02-29', may(31)])).toEqual(['2024-02-29', may(31)]);
  for (const day of ['2027-02-29', '2200-01-01', [may(10)]]) {
    expect(() => stored([day])).toThrow('badDate');
  }
});

test('the form needs a weekday', () => {
  expect(formErrors(SCHEMAS.routines.form, { name: 'Read', weekdays: [] })).toEqual({
    weekdays: 'Choose at least one day.',
  });
});

// Holds 29 February and the clock changes of America and Europe.
const SPRING = DAYS.filter(({ text }) => text >= '2028-02-24' && text <= '2028-03-30');

function naiveStreaks(checked, weekdays, today) {
  const streaks = { current: 0, best: 0 };
  let run = 0;
  for (const { text } of SPRING.filter(({ weekday }) => weekdays.includes(weekday))) {
    run = checked.has(text) ? run + 1 : 0;
    streaks.best = Math.max(streaks.best, run);
    if (text < today || (text === today && run > 0)) streaks.current = run;
  }
  return streaks;
}

test('streaks match a day-by-day count after any checking and unchecking', () => {
  const days = SPRING.map(({ text }) => text);
  const anyDay = fc.constantFrom(...days);
  const anyWeekdays = fc.subarray(EVERY_DAY, { minLength: 1 });
  const anyTaps = fc.array(fc.tuple(anyDay, fc.boolean()), { maxLength: 40, size: 'max' });
  fc.assert(
    fc.property(
      anyWeekdays,
      fc.constantFrom([], days),
      anyTaps,
      anyDay,
      (weekdays, atFirst, taps, today) => {
        const checked = new Set(atFirst);
        let routine = routineOf(weekdays, atFirst);
        for (const [day, on] of taps) {
          routine = withCheck(routine, day, on);
          checked[on ? 'add' : 'delete'](day);
        }
        const expected = naiveStreaks(checked, weekdays, today);
        expect(streaksOf(routine, today)).toEqual(expected);
        expect(routine).toMatchObject({ checks: [...checked].sort(), bestStreak: expected.best });
      },
    ),
    { seed: 4, numRuns: 400 },
  );
});
