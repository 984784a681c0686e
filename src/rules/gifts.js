/** Finding gifts, and who gave and received how much. */
import { groupBy } from '../utils/groupBy';
import { memoizeLast, memoizePerRecord } from '../utils/memoize';
import { exactSum } from '../utils/money';
import { ascending } from '../utils/order';
import { compareText } from '../utils/text';

export const GIFT_DIRECTIONS = ['given', 'received'];

export const GIFT_OCCASIONS = ['wedding', 'funeral', 'birthday', 'other'];

/** The same for names that differ only in case, spacing or Unicode form. */
export const personKeyOf = memoizePerRecord(({ person }) =>
  person
    .normalize('NFKC')
    .replace(/[\s\u200b]/g, '')
    .replace(/[‘’]/g, "'")
    .toUpperCase(),
);

/** Newest first. */
export const giftsInOrder = memoizeLast((gifts) =>
  [...gifts].sort((a, b) => ascending(b.date, a.date) || ascending(b.createdAt, a.createdAt)),
);

function totalsOf(gifts, direction) {
  const cash = gifts.filter((gift) => gift.direction === direction && gift.amount !== null);
  return [...groupBy(cash, ({ currency }) => currency)]
    .map(([currency, alike]) => ({ currency, amount: exactSum(alike.map(({ amount }) => amount)) }))
    .sort((a, b) => ascending(a.currency, b.currency));
}

/**
 * `{key, person, gifts, given, received}` for each person, by name, which is spelt as in their
 * first gift. `given` and `received` hold an exact `{currency, amount}` per currency.
 */
export const totalsByPerson = (allGifts) =>
  [...groupBy(allGifts, personKeyOf)]
    .map(([key, gifts]) => ({
      key,
      person: gifts[0].person,
      gifts,
      given: totalsOf(gifts, 'given'),
      received: totalsOf(gifts, 'received'),
    }))
    .sort((a, b) => compareText(a.person, b.person));

/** Returns the `gifts` that match `direction` and `occasion`. A null filter matches every gift. */
export const filterGifts = (gifts, { direction, occasion }) =>
  gifts
    .filter((gift) => direction === null || gift.direction === direction)
    .filter((gift) => occasion === null || gift.occasion === occasion);
