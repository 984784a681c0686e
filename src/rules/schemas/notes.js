import { optionalLine, orNull } from '@hearthday/protocol';
import * as v from 'valibot';
import { flagSchema, itemSchemas, localDateTimeSchema, paragraphs, ruleAcross } from './fields';

export const MAX_CHECKLIST_LINES = 1000;

/** A bare file name, which can't point outside the photo folder. */
export const photoNameSchema = v.pipe(v.string(), v.regex(/^[\w-]{1,64}\.jpg$/));

const checklistSchema = v.pipe(
  v.array(v.object({ text: optionalLine(300), done: flagSchema })),
  v.maxLength(MAX_CHECKLIST_LINES, 'tooManyLines'),
  v.filterItems(({ text }) => text !== null),
  v.transform((lines) => (lines.length > 0 ? lines : null)),
);

const entries = {
  text: v.optional(paragraphs(5000), ''),
  photoPath: orNull(photoNameSchema),
  reminderAt: orNull(localDateTimeSchema),
  checklist: orNull(checklistSchema),
};

const CONTENT = ['pickedUri', 'photoPath', 'checklist', 'text'];

export const notes = {
  /** `pickedUri` is a photo just chosen, which takes the place of `photoPath` on saving. */
  form: v.pipe(
    v.object({ ...entries, pickedUri: orNull(v.string()) }),
    ruleAcross(CONTENT, (note) => CONTENT.some((field) => note[field]), 'emptyNote'),
  ),
  record: itemSchemas(entries).record,
};
