import { findNextPickup } from '../../../src/rules/pickups';

const createSlotRow = (pickupTime, done = false) => ({ kind: 'slot', done, item: { pickupTime } });

test('the next pickup is the earliest that has not passed', () => {
  const rows = ['16:30', null, '12:30', '14:00'].map((time) => createSlotRow(time));
  expect(findNextPickup(rows, '13:00').item.pickupTime).toBe('14:00');
});

test('a checked slot is not the next pickup', () => {
  expect(findNextPickup([createSlotRow('14:00', true)], '13:00')).toBeUndefined();
});
