import { instantOf, wallClockAt } from '../../../src/utils/wallClock';

test.each([
  ['an ordinary time', '2027-05-10T07:00', 'Asia/Seoul', '2027-05-10T07:00+09:00'],
  ['the morning of a change', '2027-03-14T07:00', 'America/Los_Angeles', '2027-03-14T07:00-07:00'],
  ['a skipped time', '2027-03-14T02:30', 'America/Los_Angeles', '2027-03-14T03:30-07:00'],
  ['a repeated time', '2027-11-07T01:30', 'America/Los_Angeles', '2027-11-07T01:30-07:00'],
  ['a skipped midnight', '2027-09-05T00:00', 'America/Santiago', '2027-09-05T01:00-03:00'],
  ['a half-hour gap', '2027-10-03T02:15', 'Australia/Lord_Howe', '2027-10-03T02:45+11:00'],
  ['the zone furthest ahead', '2027-01-01T00:00', 'Pacific/Kiritimati', '2027-01-01T00:00+14:00'],
])('%s: %s in %s is %s', (_, dateTime, zone, instant) => {
  expect(instantOf(dateTime, zone)).toBe(Date.parse(instant));
});

test('midnight reads as hour 00 of the new day', () => {
  expect(wallClockAt(Date.parse('2027-05-10T15:00Z'), 'Asia/Seoul')).toBe('2027-05-11T00:00');
});
