import { occurrenceLabel, repeatLabel } from '../../../src/i18n/reminders';
import { dueDayOf, remindersInOrder } from '../../../src/rules/reminders';
import { SCHEMAS } from '../../../src/rules/schemas';
import { formErrors, householdOf, recordOf } from '../../support/records';

// 3 May 2027 is a Monday.
const BINS = { title: 'Bins', start: '2027-05-03T08:00', repeat: 'weekly', weekdays: [1] };

const dueDay = (fields, today, zone = 'UTC') =>
  dueDayOf(recordOf('reminders', { ...BINS, ...fields }), today, zone);

describe('a missed occurrence', () => {
  test('stays due until the next one arrives', () => {
    expect(dueDay({}, '2027-05-02')).toBeNull();
    expect(dueDay({}, '2027-05-16')).toBe('2027-05-10');
    expect(dueDay({}, '2027-05-17')).toBe('2027-05-17');
    expect(dueDay({ repeat: 'none' }, '2028-01-01')).toBe('2027-05-03');
  });

  test('of a daily reminder is let go', () => {
    expect(dueDay({ repeat: 'daily', endDate: '2027-05-09' }, '2027-05-10')).toBeNull();
  });

  test('from before the item was created, by the local clock, is not missed', () => {
    expect(dueDay({ createdAt: '2027-05-13T00:00:00Z' }, '2027-05-14')).toBeNull();
    const createdAt = '2027-05-09T23:30:00Z';
    expect(dueDay({ createdAt }, '2027-05-14', 'Asia/Seoul')).toBeNull();
    expect(dueDay({ createdAt }, '2027-05-14', 'Europe/Berlin')).toBe('2027-05-10');
  });
});

test('the list is nearest first, skips what is done, and ends with what is over', () => {
  const dose = recordOf('reminders', { title: 'Dose', start: '2027-05-01T20:00', repeat: 'daily' });
  const household = householdOf({
    reminders: [
      { title: 'Course', start: '2027-04-01T08:00', repeat: 'daily', endDate: '2027-04-07' },
      BINS,
      dose,
      { title: 'Call', start: '2027-05-10T15:00' },
    ],
    doneMarks: [{ id: dose.id, marks: [{ date: '2027-05-10', at: '2027-05-10T11:00:00Z' }] }],
  });
  const list = remindersInOrder(household, { today: '2027-05-10', time: '12:00', zone: 'UTC' });
  expect(list.map(({ reminder, next, missed }) => [reminder.title, next, missed])).toEqual([
    ['Call', '2027-05-10T15:00', null],
    ['Dose', '2027-05-11T20:00', null],
    ['Bins', '2027-05-17T08:00', '2027-05-10T08:00'],
    ['Course', null, null],
  ]);
});

test.each([
  [{ title: '  ' }, 'title'],
  [{ start: null }, 'start'],
  [{ start: '2027-02-31T08:00' }, 'start'],
  [{ weekdays: [] }, 'weekdays'],
  [{ repeat: 'monthly', monthDay: 32 }, 'monthDay'],
  [{ endDate: '2027-05-02' }, 'endDate'],
  [{ weekdays: [5], endDate: '2027-05-06' }, 'endDate'],
])('the form refuses %j under its field', (fields, field) => {
  expect(Object.keys(formErrors(SCHEMAS.reminders.form, { ...BINS, ...fields }))).toEqual([field]);
});

test('what a repeat does not use is dropped', () => {
  const once = recordOf('reminders', {
    ...BINS,
    repeat: 'none',
    monthDay: 3,
    endDate: '2027-01-01',
  });
  expect(once).toMatchObject({ weekdays: [], monthDay: null, endDate: null });
});

test.each([
  [{ repeat: 'none' }, 'Once'],
  [{ weekdays: [4, 1] }, 'Every Mon, Thu'],
  [{ repeat: 'monthly', monthDay: 22 }, 'Monthly on the 22nd'],
  [{ repeat: 'daily', endDate: '2027-06-30' }, 'Every day until Jun 30, 2027'],
])('%j is worded "%s"', (fields, words) => {
  expect(repeatLabel(recordOf('reminders', { ...BINS, ...fields }))).toBe(words);
});

test('an occurrence is named when it is near, and shows its year when that differs', () => {
  expect(occurrenceLabel('2027-05-11T08:00', '2027-05-10')).toMatch(/^Tomorrow, 8:00/);
  expect(occurrenceLabel('2027-05-12T08:00', '2027-05-10')).toMatch(/^Wed, May 12, 8:00/);
  expect(occurrenceLabel('2028-02-29T08:00', '2027-05-10')).toMatch(/^Tue, Feb 29, 2028, 8:00/);
});
