/** The slot editor's schemas, default values and autocomplete suggestions. */
import { slotSchemaWith } from '@hearthday/protocol';
import * as v from 'valibot';
import { minutesOf, timeAt } from '../utils/days';
import { ascending } from '../utils/order';
import { searchKey } from '../utils/text';
import { weekdaysSchema } from './schemas/fields';

const DEFAULT_DURATION_MINUTES = 60;
const MAX_SUGGESTION_COUNT = 8;

export const slotFieldsSchema = slotSchemaWith({});

/** A new slot has `weekdays` instead of `weekday`: one slot is created for each. */
export const newSlotFormSchema = slotSchemaWith({
  weekday: v.optional(v.never()),
  weekdays: v.pipe(weekdaysSchema, v.nonEmpty('pickWeekday')),
});

export const getDefaultEndTime = (start) => timeAt(minutesOf(start) + DEFAULT_DURATION_MINUTES);

/** Returns the distinct values of the slot field `fieldName` in `timetables`, newest first. */
export function getUsedValues(timetables, fieldName) {
  const slots = timetables
    .flatMap((timetable) => timetable.slots)
    .sort((a, b) => ascending(b.updatedAt, a.updatedAt));
  return [...new Set(slots.map((slot) => slot[fieldName]).filter(Boolean))];
}

/**
 * Returns the distinct `candidates` that contain `inputText`, ignoring case and accents. An exact
 * match filters nothing, so switching from one candidate to another takes one tap.
 */
export function filterSuggestions(candidates, inputText) {
  const query = candidates.includes(inputText) ? '' : searchKey(inputText ?? '');
  return [...new Set(candidates)]
    .filter((candidate) => searchKey(candidate).includes(query))
    .slice(0, MAX_SUGGESTION_COUNT);
}
