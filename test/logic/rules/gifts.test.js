import { giftsInOrder, totalsByPerson } from '../../../src/rules/gifts';
import { SCHEMAS } from '../../../src/rules/schemas';
import { formErrors, recordOf } from '../../support/records';

const GIFT = {
  direction: 'received',
  person: 'Zoë Kim',
  date: '2027-05-10',
  amount: 1,
  currency: 'EUR',
};

const giftsOf = (...drafts) => drafts.map((fields) => recordOf('gifts', { ...GIFT, ...fields }));

test.each([
  [[50, 30], 80],
  [[0.1, 0.2], 0.3],
  [Array(1000).fill(0.07), 70],
  [[999_999_999_998.99, 0.02], 999_999_999_999.01],
])('totals are exact (%#)', (amounts, total) => {
  const [{ received }] = totalsByPerson(giftsOf(...amounts.map((amount) => ({ amount }))));
  expect(received).toEqual([{ currency: 'EUR', amount: total }]);
});

test('totals are per person, direction and currency', () => {
  const gifts = giftsOf(
    { amount: 5, currency: ' usd' },
    { amount: 50 },
    { amount: 20, direction: 'given' },
    { person: 'Ana', amount: null, description: 'A vase' },
  );
  expect(totalsByPerson(gifts)).toMatchObject([
    { person: 'Ana', gifts: [{ description: 'A vase' }], given: [], received: [] },
    {
      person: 'Zoë Kim',
      given: [{ currency: 'EUR', amount: 20 }],
      received: [
        { currency: 'EUR', amount: 50 },
        { currency: 'USD', amount: 5 },
      ],
    },
  ]);
});

test.each([
  [['Zoë Kim', ' zoë   KIM ', 'Zoe\u0308\u00a0Kim', 'Ｚｏë Kim'], 1],
  [['김민수', '김 민수', '김민수'.normalize('NFD')], 1],
  [['O’Neil', "o'neil"], 1],
  [['Zoë Kim', 'Zoe Kim'], 2],
])('%j are %i people', (names, count) => {
  expect(totalsByPerson(giftsOf(...names.map((person) => ({ person }))))).toHaveLength(count);
});

test('gifts are listed newest first', () => {
  const gifts = giftsOf({ date: '2026-01-01' }, { date: '2027-01-01' });
  expect(giftsInOrder(gifts)).toEqual([gifts[1], gifts[0]]);
});

test.each([
  [{ amount: 0 }, {}],
  [{ amount: 1.005, currency: 'KWD' }, {}],
  [{ amount: null, description: ' ' }, { amount: expect.stringMatching(/or say what/) }],
  [{ amount: -1 }, { amount: 'Use 0 or more.' }],
  [{ amount: NaN, description: 'A vase' }, { amount: expect.stringMatching(/like 1,234.5/) }],
  [{ amount: 1.234 }, { amount: expect.stringMatching(/more decimals/) }],
  [{ amount: 0.5, currency: 'JPY' }, { amount: expect.stringMatching(/more decimals/) }],
  [{ currency: '€' }, { currency: expect.stringMatching(/three-letter/) }],
  [{ person: '' }, { person: 'Fill this in.' }],
])('the form checks %j', (fields, errors) => {
  expect(formErrors(SCHEMAS.gifts.form, { ...GIFT, ...fields })).toEqual(errors);
});
