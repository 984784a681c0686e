import { dLabel, milestoneLabel, spokenLabel, yearsLabel } from '../../../src/i18n/countdowns';
import { standingOf, standingsInOrder } from '../../../src/rules/countdowns';
import { checked } from '../../../src/store/recordFormat';
import { dayPart } from '../../../src/utils/days';
import { wallClockAt } from '../../../src/utils/wallClock';

const countdown = (fields) =>
  checked('countdowns', { id: crypto.randomUUID(), title: 'Day', category: 'birthday', ...fields });

test.each([
  ['2027-05-10T12:00Z', 'UTC', '2027-05-22', false, 'D-12', '2027-05-22', null],
  ['2027-10-24T21:21+02:00', 'Europe/Berlin', '2027-10-31', false, 'D-7', '2027-10-31', null],
  ['2026-02-24T12:00Z', 'UTC', '2026-01-31', false, 'D+24', '2026-01-31', null],
  ['2027-11-11T22:45-08:00', 'America/Los_Angeles', '1990-11-11', true, 'D-Day', '2027-11-11', 37],
  ['2027-11-12T00:00+09:00', 'Asia/Seoul', '1990-11-11', true, 'D-365', '2028-11-11', 38],
  ['2027-02-28T12:00Z', 'UTC', '2024-02-29', true, 'D-Day', '2027-02-28', 3],
  ['2027-03-01T12:00Z', 'UTC', '2024-02-29', true, 'D-365', '2028-02-29', 4],
  ['2027-01-07T12:00Z', 'UTC', '2029-06-01', true, 'D-876', '2029-06-01', null],
  ['2027-09-05T01:00-03:00', 'America/Santiago', '2027-09-06', false, 'D-1', '2027-09-06', null],
])('at %s in %s, %s (yearly: %s) is %s', (now, zone, date, repeatYearly, label, falls, years) => {
  const today = dayPart(wallClockAt(Date.parse(now), zone));
  const standing = standingOf(countdown({ date, repeatYearly }), today);

  expect(dLabel(standing.days)).toBe(label);
  expect(standing).toMatchObject({ date: falls, years });
});

test.each([
  [{ date: '1958-06-14' }, 'Turns 69'],
  [{ date: '2005-06-14', category: 'anniversary' }, '22nd anniversary'],
  [{ date: '2016-06-14', category: 'anniversary' }, '11th anniversary'],
  [{ date: '2027-06-14' }, null],
  [{ date: '1958-06-14', category: 'holiday' }, null],
  [{ date: '1958-06-14', yearUnknown: true }, null],
])('a yearly %j is numbered %j', (fields, label) => {
  const standing = standingOf(countdown({ ...fields, repeatYearly: true }), '2027-05-10');
  expect(yearsLabel(standing)).toBe(label);
});

test('an unknown year is stored as 2000, but only for a yearly countdown', () => {
  const fields = { date: '2028-02-29', yearUnknown: true };

  expect(countdown({ ...fields, repeatYearly: true }).date).toBe('2000-02-29');
  expect(countdown(fields)).toMatchObject({ date: '2028-02-29', yearUnknown: false });
});

test.each([
  ['2026-01-31', null],
  ['2026-02-24', 'D+100 on May 11, 2026'],
  ['2026-05-11', 'D+100 today'],
  ['2026-05-12', 'D+200 on Aug 19, 2026'],
  ['2026-12-01', '1 year on Jan 31, 2027'],
  ['2027-02-01', 'D+400 on Mar 7, 2027'],
  ['2028-01-31', '2 years today'],
])('on %s, the next milestone of 31 January 2026 is %j', (today, label) => {
  expect(milestoneLabel(standingOf(countdown({ date: '2026-01-31' }), today), today)).toBe(label);
});

test('upcoming come nearest first, then past most recent first, and ties go by title', () => {
  const countdowns = [
    { title: 'Long ago', date: '2020-01-01' },
    { title: 'Zoo', date: '2027-05-12' },
    { title: 'Yesterday', date: '2027-05-09' },
    { title: 'Rolled over', date: '1990-05-09', repeatYearly: true },
    { title: 'aquarium', date: '2027-05-12' },
    { title: 'Today', date: '2027-05-10' },
  ].map(countdown);

  const titles = standingsInOrder(countdowns, '2027-05-10').map((it) => it.countdown.title);
  expect(titles).toEqual(['Today', 'aquarium', 'Zoo', 'Rolled over', 'Yesterday', 'Long ago']);
});

test('a label is spoken in words', () => {
  expect([12, 1, 0, -1, -5].map(spokenLabel)).toEqual([
    'in 12 days',
    'tomorrow',
    'today',
    'yesterday',
    '5 days ago',
  ]);
});
