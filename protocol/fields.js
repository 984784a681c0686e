/** Field schemas. Each message is a code that the app words for the field's error. */
import * as v from 'valibot';

// PostgreSQL can't store NUL, and a lone surrogate would come back as another character.
const UNSTORABLE = /[\p{Cc}\p{Cs}]/u;

const line = (max) =>
  v.pipe(
    v.string('required'),
    v.trim(),
    v.maxCodePoints(max, 'tooLong'),
    v.transform((text) => text.replace(/[\t\r\n]+/g, ' ')),
    v.check((text) => !UNSTORABLE.test(text), 'oddCharacters'),
  );

/** One line of text, trimmed and not blank. */
export const requiredLine = (max) => v.pipe(line(max), v.nonEmpty('required'));

/** One line of text, where blank or absent is null. */
export const optionalLine = (max) =>
  orNull(
    v.pipe(
      line(max),
      v.transform((text) => text || null),
    ),
  );

/** A field that is null when left out. */
export const orNull = (schema) => v.nullish(schema, null);

export const idSchema = v.pipe(v.string('badId'), v.uuid('badId'), v.toLowerCase());

export const timeSchema = v.pipe(
  v.string('required'),
  v.regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'badTime'),
);

export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

export const weekdaySchema = v.picklist(WEEKDAYS, 'pickWeekday');

/** Whether `YYYY-MM-DD` exists. `Date` alone would take 31 February for a day in March. */
export function isRealDay(day) {
  return new Date(day).getUTCDate() === Number(day.slice(8));
}

/** An ISO instant, normalised to UTC with milliseconds so that stamps compare as text. */
export const instantSchema = v.pipe(
  v.string('badInstant'),
  v.isoTimestamp('badInstant'),
  v.check((text) => isRealDay(text.slice(0, 10)) && Date.parse(text) >= 0, 'badInstant'),
  v.transform((text) => new Date(text).toISOString()),
  v.length(24, 'badInstant'),
);

/** A code as people type or paste it: any case, with spaces, dashes or full-width characters. */
export const typedCodeSchema = v.pipe(
  v.string('required'),
  v.normalize('NFKC'),
  v.transform((text) => text.replace(/[\s\p{Pd}\p{Cf}]/gu, '')),
  v.toUpperCase(),
  v.nonEmpty('required'),
);
