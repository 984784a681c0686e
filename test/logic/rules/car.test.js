import { dueLabel, readingAgeLabel } from '../../../src/i18n/car';
import { nextService } from '../../../src/rules/car';
import { needsReading, readingAge } from '../../../src/rules/odometer';
import { SCHEMAS } from '../../../src/rules/schemas';
import { readingForm } from '../../../src/rules/schemas/car';
import { addDays } from '../../../src/utils/days';
import { formErrors } from '../../support/records';

const TODAY = '2027-05-10';
const OIL = {
  name: 'Oil',
  intervalKm: 10_000,
  intervalMonths: 12,
  lastDate: '2027-01-01',
  lastKm: 45_000,
};

/** A vehicle from its readings, each as `[days ago, km]`. */
const vehicleOf = (...readings) => ({
  odometerKm: readings.at(-1)[1],
  odometerHistory: readings.map(([ago, km]) => ({ date: addDays(TODAY, -ago), km })),
});

const next = (fields, ...readings) =>
  nextService({ ...OIL, ...fields }, vehicleOf(...readings), TODAY);

test('1,000 km in 30 days with 5,000 km to go is 150 days, before the date by time', () => {
  const service = next({}, [30, 49_000], [0, 50_000]);
  expect(service).toMatchObject({
    date: '2027-10-07',
    byTime: '2028-01-01',
    kmLeft: 5000,
    overdue: false,
  });
  expect(dueLabel(service)).toBe('Due Oct 7, 2027');
});

test.each([
  ['one reading means 40 km a day', [[0, 50_000]], 125],
  [
    'a reading 91 days old is outside the window',
    [
      [91, 41_000],
      [0, 50_000],
    ],
    125,
  ],
  [
    'one 90 days old is inside it',
    [
      [200, 100],
      [90, 41_000],
      [5, 49_999],
      [0, 50_000],
    ],
    50,
  ],
  ['part of a day rounds up', [[0, 49_999]], 126],
  [
    'it counts from today, not from the reading',
    [
      [50, 49_000],
      [20, 50_000],
    ],
    150,
  ],
])('the date by km: %s', (_, readings, days) => {
  expect(next({}, ...readings).byKm).toBe(addDays(TODAY, days));
});

test('a car that did not move, or barely, has no date by km', () => {
  expect(next({}, [30, 50_000], [0, 50_000])).toMatchObject({ byKm: null, date: '2028-01-01' });
  const crawling = next({ intervalKm: 9_000_000, intervalMonths: null }, [90, 49_999], [0, 50_000]);
  expect(dueLabel(crawling)).toBe('No date yet');
});

test('a service is overdue from its date on, or once the distance is reached', () => {
  expect(next({ lastDate: '2026-05-11' }, [0, 50_000]).overdue).toBe(false);
  expect(dueLabel(next({ lastDate: '2026-05-10' }, [0, 50_000]))).toBe('Overdue');
  expect(next({}, [0, 54_999]).overdue).toBe(false);
  expect(next({}, [30, 55_000], [0, 55_000]).overdue).toBe(true);
});

test('months count from the last date, to the end of a shorter month', () => {
  expect(next({ lastDate: '2027-03-31', intervalMonths: 3 }, [0, 45_000]).date).toBe('2027-06-30');
});

test('a reading shows its age, and after 30 days a new one is asked for', () => {
  const ages = [0, 1, 31].map((ago) => readingAgeLabel(readingAge(vehicleOf([ago, 1]), TODAY)));
  expect(ages).toEqual(['Read today', 'Read yesterday', 'Read 31 days ago']);
  expect([30, 31].map((ago) => needsReading(vehicleOf([ago, 1]), TODAY))).toEqual([false, true]);
});

test('an item needs an interval, above zero', () => {
  const errors = (fields) => formErrors(SCHEMAS.serviceItems.form, { ...OIL, ...fields });
  expect(errors({ intervalKm: null })).toEqual({});
  expect(errors({ intervalMonths: 0 })).toEqual({ intervalMonths: 'Use 1 or more.' });
  expect(errors({ intervalKm: null, intervalMonths: null }).intervalKm).toMatch(/distance/);
});

test.each([
  [null, /Fill this in/],
  [NaN, /can’t be read as a number/],
  [50.5, /whole number/],
  [-1, /0 or more/],
])('an odometer of %s gets a message', (km, message) => {
  expect(formErrors(readingForm, { date: TODAY, km }).km).toMatch(message);
});
