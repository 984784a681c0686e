import { instantSchema, orNull, requiredLine } from '@hearthday/protocol';
import * as v from 'valibot';
import { FIRST_DAY } from '../../utils/days';
import { REMINDER_CATEGORIES } from '../reminders';
import { REPEATS, occurrenceFrom, withRepeatSettled } from '../repeats';
import {
  daySchema,
  itemSchemasWith,
  localDateTimeSchema,
  ruleAcross,
  weekdaysSchema,
  wholeNumber,
} from './fields';

const hasItsWeekdays = ({ repeat, weekdays }) => repeat !== 'weekly' || weekdays.length > 0;

const occursAtAll = (reminder) => !reminder.endDate || occurrenceFrom(reminder, FIRST_DAY) !== null;

export const reminders = itemSchemasWith(
  { lastDoneAt: orNull(instantSchema) },
  {
    title: requiredLine(60),
    start: localDateTimeSchema,
    repeat: v.optional(v.picklist(REPEATS), 'none'),
    weekdays: v.nullish(weekdaysSchema, []),
    monthDay: orNull(wholeNumber(1, 31)),
    endDate: orNull(daySchema),
    category: v.optional(v.picklist(REMINDER_CATEGORIES), 'other'),
  },
  ruleAcross(['repeat', 'weekdays'], hasItsWeekdays, 'pickWeekday'),
  v.transform(withRepeatSettled),
  v.forward(v.check(occursAtAll, 'endsBeforeFirst'), ['endDate']),
);
