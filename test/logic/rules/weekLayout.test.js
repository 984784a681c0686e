import * as fc from 'fast-check';
import { computeWeekLayout } from '../../../src/rules/weekLayout';
import { timeAt } from '../../../src/utils/days';

const computeMondayLayout = (timeRanges) =>
  computeWeekLayout(timeRanges.map(([start, end]) => ({ weekday: 1, start, end })));

const timeRangesArbitrary = fc
  .array(fc.tuple(fc.nat(1438), fc.integer({ min: 1, max: 240 })), { maxLength: 12 })
  .map((pairs) =>
    pairs.map(([start, duration]) => [timeAt(start), timeAt(start + duration)]).sort(),
  );

function assertForEveryLayout(checkLayout) {
  const property = fc.property(timeRangesArbitrary, (timeRanges) => {
    checkLayout(computeMondayLayout(timeRanges));
  });
  fc.assert(property, { seed: 20270510 });
}

test.each([
  ['no slots', [], 8, 17],
  ['an early slot', [['06:30', '07:30']], 6, 15],
  ['an afternoon slot', [['15:00', '16:00']], 12, 21],
  [
    'a long day',
    [
      ['08:00', '09:00'],
      ['19:00', '20:30'],
    ],
    8,
    21,
  ],
  ['a slot until 23:59', [['23:50', '23:59']], 20, 23],
])('the hours fit %s', (_description, timeRanges, expectedFirstHour, expectedLastHour) => {
  const { hours } = computeMondayLayout(timeRanges);
  expect([hours[0], hours.at(-1)]).toEqual([expectedFirstHour, expectedLastHour]);
});

test('consecutive slots each take the full column', () => {
  const { days } = computeMondayLayout([
    ['08:00', '09:00'],
    ['09:00', '10:00'],
  ]);
  expect(days[0].blocks.map((block) => block.laneCount)).toEqual([1, 1]);
});

test('blocks that overlap in time never share a lane', () => {
  assertForEveryLayout(({ days: [{ blocks }] }) => {
    blocks.forEach((block, index) => {
      const overlapping = blocks
        .slice(0, index)
        .filter((earlier) => earlier.endMinute > block.startMinute);
      expect(overlapping.map((earlier) => earlier.laneIndex)).not.toContain(block.laneIndex);
    });
  });
});

test('every block lies within the displayed hours', () => {
  assertForEveryLayout(({ hours, days: [{ blocks }] }) => {
    for (const { startMinute, endMinute } of blocks) {
      expect(startMinute).toBeGreaterThanOrEqual(hours[0] * 60);
      expect(endMinute).toBeLessThanOrEqual((hours.at(-1) + 1) * 60);
    }
  });
});
