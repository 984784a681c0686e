import { optionalLine, orNull, requiredLine } from '@hearthday/protocol';
import * as v from 'valibot';
import { MAX_AMOUNT, fitsCurrency } from '../../utils/money';
import { GIFT_DIRECTIONS, GIFT_OCCASIONS } from '../gifts';
import { daySchema, itemSchemas, numberBetween, paragraphs, ruleAcross } from './fields';

const currencySchema = v.pipe(
  v.string('required'),
  v.trim(),
  v.toUpperCase(),
  v.regex(/^[A-Z]{3}$/, 'badCurrency'),
);

const memoSchema = v.pipe(
  paragraphs(1000),
  v.transform((text) => text || null),
);

const { form, record } = itemSchemas(
  {
    direction: v.picklist(GIFT_DIRECTIONS, 'required'),
    person: requiredLine(60),
    occasion: v.optional(v.picklist(GIFT_OCCASIONS), 'other'),
    date: daySchema,
    amount: orNull(numberBetween(0, MAX_AMOUNT)),
    currency: currencySchema,
    description: optionalLine(200),
    memo: orNull(memoSchema),
  },
  ruleAcross(
    ['description', 'amount'],
    ({ amount, description }) => amount !== null || description !== null,
    'needsAmountOrDescription',
  ),
);

// For the form only: phones disagree on some currencies' decimals, and a record must load on all.
const decimalsRule = ruleAcross(
  ['currency', 'amount'],
  ({ amount, currency }) => amount === null || fitsCurrency(amount, currency),
  'tooPrecise',
);

export const gifts = { form: v.pipe(form, decimalsRule), record };
