import { orNull, requiredLine } from '@hearthday/protocol';
import * as v from 'valibot';
import { COUNTDOWN_CATEGORIES, withYearSettled } from '../countdowns';
import { daySchema, flagSchema, itemSchemas, wholeNumber } from './fields';

export const countdowns = itemSchemas(
  {
    title: requiredLine(60),
    date: daySchema,
    repeatYearly: flagSchema,
    yearUnknown: flagSchema,
    category: v.optional(v.picklist(COUNTDOWN_CATEGORIES), 'other'),
    remindDaysBefore: orNull(wholeNumber(0, 365)),
  },
  v.transform(withYearSettled),
);
