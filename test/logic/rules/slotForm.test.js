import { filterSuggestions, getDefaultEndTime, getUsedValues } from '../../../src/rules/slotForm';

test('used values are distinct, without blanks, newest first', () => {
  const slots = [
    { place: 'Hall', updatedAt: '2027-05-01T00:00:00.000Z' },
    { place: 'Gym', updatedAt: '2027-05-03T00:00:00.000Z' },
    { place: 'Hall', updatedAt: '2027-05-02T00:00:00.000Z' },
    { place: null, updatedAt: '2027-05-04T00:00:00.000Z' },
  ];
  expect(getUsedValues([{ slots }], 'place')).toEqual(['Gym', 'Hall']);
});

test('suggestions match part of a candidate, ignoring case and accents', () => {
  expect(filterSuggestions(['Zoë', 'Sam'], 'ZOE')).toEqual(['Zoë']);
});

test('an exact match keeps the other candidates available', () => {
  expect(filterSuggestions(['Alex', 'Sam'], 'Alex')).toEqual(['Alex', 'Sam']);
});

test('the default end time stays within the day', () => {
  expect(getDefaultEndTime('23:30')).toBe('23:59');
});
