/** Field schemas for the records that stay on the device. Messages are keys under `validation`. */
import { idSchema, instantSchema, isRealDay, orNull, weekdaySchema } from '@hearthday/protocol';
import * as v from 'valibot';
import { FIRST_DAY, LAST_DAY, dayPart } from '../../utils/days';

const onCalendar = [
  v.check((text) => isRealDay(dayPart(text)), 'badDate'),
  v.check((text) => text >= FIRST_DAY && dayPart(text) <= LAST_DAY, 'dateOutOfRange'),
];

export const daySchema = v.pipe(
  v.string('pickDate'),
  v.regex(/^\d{4}-\d\d-\d\d$/, 'badDate'),
  ...onCalendar,
);

/** A wall-clock datetime without a zone, kept to the minute. */
export const localDateTimeSchema = v.pipe(
  v.string('pickDateAndTime'),
  v.regex(/^\d{4}-\d\d-\d\dT([01]\d|2[0-3]):[0-5]\d(:[0-5]\d(\.\d+)?)?$/, 'pickDateAndTime'),
  v.transform((text) => text.slice(0, 16)),
  ...onCalendar,
);

/** A form holds NaN for text that couldn't be read as a number. */
export const numberBetween = (min, max) =>
  v.pipe(
    v.number(({ input }) => (Number.isNaN(input) ? 'badNumber' : 'required')),
    v.minValue(min, 'tooSmall'),
    v.maxValue(max, 'tooLarge'),
  );

export const wholeNumber = (min, max) => v.pipe(numberBetween(min, max), v.integer('notWhole'));

/** Text that may run over several lines, or be blank. */
export const paragraphs = (max) =>
  v.pipe(v.string('required'), v.trim(), v.maxCodePoints(max, 'tooLong'));

export const weekdaysSchema = v.pipe(
  v.array(weekdaySchema),
  v.transform((weekdays) => [...new Set(weekdays)].sort()),
);

export const flagSchema = v.optional(v.boolean(), false);

/** A record without a stamp is older than any that has one. */
export const stampSchema = v.optional(instantSchema, new Date(0).toISOString());

/** A rule across `fields`, whose error stands under the last of them. */
export const ruleAcross = (fields, holds, message) =>
  v.forward(
    v.partialCheck(
      fields.map((field) => [field]),
      holds,
      message,
    ),
    [fields.at(-1)],
  );

const itemEntries = {
  id: idSchema,
  ownerId: orNull(v.string()),
  createdAt: stampSchema,
  updatedAt: stampSchema,
  deleted: flagSchema,
};

/** Like `itemSchemas`, for a record with `stored` fields that its form leaves alone. */
export const itemSchemasWith = (stored, entries, ...rules) => ({
  form: v.pipe(v.object(entries), ...rules),
  record: v.pipe(v.object({ ...itemEntries, ...entries, ...stored }), ...rules),
});

/** One declaration gives the schema of an item's form and that of its stored record. */
export const itemSchemas = (entries, ...rules) => itemSchemasWith({}, entries, ...rules);
