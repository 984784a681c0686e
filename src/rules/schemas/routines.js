import { requiredLine } from '@hearthday/protocol';
import * as v from 'valibot';
import { daySchema, itemSchemasWith, weekdaysSchema, wholeNumber } from './fields';

// Years of checks are validated at every tap, so the days that every month has skip the schema.
const SURE_DAY = /^(?:19|20|21)\d\d-(?:0[1-9]|1[0-2])-(?:0[1-9]|1\d|2[0-8])$/;

const isDay = (day) => typeof day === 'string' && (SURE_DAY.test(day) || v.is(daySchema, day));

const isInOrder = (days) => days.every((day, index) => index === 0 || days[index - 1] < day);

const checksSchema = v.pipe(
  v.custom((days) => Array.isArray(days) && days.every(isDay), 'badDate'),
  v.transform((days) => (isInOrder(days) ? days : [...new Set(days)].sort())),
);

const streakSchema = v.optional(wholeNumber(0, Number.MAX_SAFE_INTEGER), 0);

export const routines = itemSchemasWith(
  { checks: v.optional(checksSchema, []), bestStreak: streakSchema, earlierBest: streakSchema },
  { name: requiredLine(60), weekdays: v.pipe(weekdaysSchema, v.nonEmpty('pickWeekday')) },
);
