import * as fc from 'fast-check';
import { describeNotification } from '../../../src/i18n/notifications';
import { planNotifications } from '../../../src/rules/notifications/planner';
import { DAYS, naiveOccurrences } from '../../support/naiveCalendar';
import { householdOf } from '../../support/records';

const planFor = (fields, now = '2027-05-10T07:00Z', zone = 'UTC') =>
  planNotifications(householdOf(fields), Date.parse(now), zone);

const timeOf = ({ at }) => new Date(at).toISOString().slice(0, 16);

const daily = (time) => ({
  title: `Dose at ${time}`,
  start: `2017-01-01T${time}`,
  repeat: 'daily',
});

const BIRTHDAY = { title: 'Mia', repeatYearly: true, category: 'birthday', remindDaysBefore: 3 };

test('a yearly countdown notifies ahead and on the day, with the label of that day, in later years too', () => {
  const plan = planFor({ countdowns: [{ ...BIRTHDAY, date: '2000-01-01' }] }, '2027-12-20T12:00Z');
  expect(plan.slice(0, 4).map((one) => [timeOf(one), describeNotification(one).body])).toEqual([
    ['2027-12-29T09:00', 'D-3 · Sat, Jan 1 · Turns 28'],
    ['2028-01-01T09:00', 'D-Day · Sat, Jan 1 · Turns 28'],
    ['2028-12-29T09:00', 'D-3 · Mon, Jan 1 · Turns 29'],
    ['2029-01-01T09:00', 'D-Day · Mon, Jan 1 · Turns 29'],
  ]);
  expect(plan[0].url).toBe(`/countdown/form?id=${plan[0].item.id}`);
});

test.each([
  [null, []],
  [0, ['2027-05-22T18:30']],
  [7, ['2027-05-15T18:30', '2027-05-22T18:30']],
  [365, ['2027-05-22T18:30']],
])(
  'a one-off countdown with %s days of notice follows the time in Settings',
  (remindDaysBefore, times) => {
    const countdowns = [{ title: 'Trip', date: '2027-05-22', remindDaysBefore }];
    expect(planFor({ countdowns, settings: [{ countdownTime: '18:30' }] }).map(timeOf)).toEqual(
      times,
    );
  },
);

test('a year of notice never notifies twice on one day', () => {
  const plan = planFor({
    countdowns: [{ ...BIRTHDAY, date: '2020-06-01', remindDaysBefore: 365 }],
  });
  expect(plan.slice(0, 4).map(({ day }) => day)).toEqual([
    '2027-06-01',
    '2027-06-02',
    '2028-06-01',
    '2029-06-01',
  ]);
});

test('a note notifies once, with its first line', () => {
  const notes = [
    { text: 'Call school\nabout lunch', reminderAt: '2027-05-10T12:00' },
    { text: 'Past', reminderAt: '2027-05-10T06:59' },
    { text: 'Plain' },
  ];
  const plan = planFor({ notes });
  expect(plan.map((one) => [timeOf(one), describeNotification(one).title])).toEqual([
    ['2027-05-10T12:00', 'Call school'],
  ]);
});

test('an item gets 30 occurrences, and the 31st asks the user to open the app', () => {
  const plan = planFor({ reminders: [daily('08:00')] });
  expect(plan.map(({ kind }) => kind)).toEqual([...Array(30).fill('reminder'), 'more']);
  expect(timeOf(plan.at(-1))).toBe('2027-06-09T08:00');
});

test('three daily medicines and a birthday 40 days off: the birthday is scheduled and under 64 are pending', () => {
  const plan = planFor({
    reminders: ['08:00', '13:00', '20:00'].map(daily),
    countdowns: [{ ...BIRTHDAY, date: '2020-06-19', remindDaysBefore: 0 }],
  });
  expect(plan).toHaveLength(61);
  expect(plan.filter(({ kind }) => kind === 'countdown').map(timeOf)).toEqual(['2027-06-19T09:00']);
  expect(plan.filter(({ kind }) => kind === 'more').map(timeOf)).toEqual(['2027-05-29T20:00']);
});

test.each([
  ['a skipped 02:30 is still ahead at 03:10', '02:30', '2027-03-14T10:10Z', '2027-03-14T10:30'],
  ['a repeated 01:30 does not come again', '01:30', '2027-11-07T09:10Z', '2027-11-08T09:30'],
])('%s', (_, time, now, next) => {
  expect(timeOf(planFor({ reminders: [daily(time)] }, now, 'America/Los_Angeles')[0])).toBe(next);
});

/** Lists every occurrence of everything, then hands out the places. */
function naivePlan(reminders) {
  const all = reminders
    .flatMap((reminder) =>
      naiveOccurrences(reminder)
        .slice(0, 31)
        .map((day, nth) => ({ time: day + reminder.start.slice(10), nth })),
    )
    .sort((a, b) => (a.time < b.time ? -1 : 1));
  const allowed = all.filter(({ nth }) => nth < 30);
  const firsts = allowed.filter(({ nth }) => nth === 0);
  const kept = [...new Set([...allowed.slice(0, 50), ...firsts, ...allowed])].slice(0, 60);
  const leftOut = all.find((occurrence) => !kept.includes(occurrence));
  return { kept: kept.map(({ time }) => time).sort(), more: leftOut ? [leftOut.time] : [] };
}

test('places go nearest first, and the last ten first to items that have none', () => {
  const ahead = DAYS.filter(({ text }) => text > '2027-05-10');
  const anyReminder = fc.record({
    first: fc.nat(90),
    repeat: fc.constantFrom('none', 'none', 'daily', 'weekly'),
  });
  const anyReminders = fc.oneof(
    fc.array(anyReminder),
    fc.array(anyReminder, { maxLength: 90, size: 'max' }),
  );
  fc.assert(
    fc.property(anyReminders, (drafts) => {
      const reminders = drafts.map(({ first, repeat }, minute) => ({
        title: 'Task',
        start: ahead[first].text + new Date(minute * 60_000).toISOString().slice(10, 16),
        repeat,
        weekdays: [2, 5],
      }));
      const plan = planFor({ reminders });
      const timesOf = (wanted) => plan.filter(({ kind }) => kind === wanted).map(timeOf);
      expect({ kept: timesOf('reminder'), more: timesOf('more') }).toEqual(naivePlan(reminders));
    }),
    { seed: 3, numRuns: 80 },
  );
});
