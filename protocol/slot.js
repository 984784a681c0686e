/** A timetable's name and its slots. */
import * as v from 'valibot';
import {
  idSchema,
  instantSchema,
  optionalLine,
  orNull,
  requiredLine,
  timeSchema,
  weekdaySchema,
} from './fields.js';

export const SLOT_KINDS = ['school', 'lesson', 'tutoring'];

export const timetableNameSchema = requiredLine(40);

const editableEntries = {
  subject: requiredLine(60),
  kind: v.picklist(SLOT_KINDS, 'required'),
  weekday: weekdaySchema,
  start: timeSchema,
  end: timeSchema,
  place: optionalLine(80),
  pickupTime: orNull(timeSchema),
  pickupBy: optionalLine(40),
  deleted: v.optional(v.boolean(), false),
};

/** The fields that an edit can change. */
export const SLOT_FIELDS = Object.keys(editableEntries);

/** A slot's editable fields plus `entries`, with the rule that it ends after it starts. */
export const slotSchemaWith = (entries) =>
  v.pipe(
    v.object({ ...editableEntries, ...entries }),
    v.forward(
      v.partialCheck([['start'], ['end']], ({ start, end }) => end > start, 'endBeforeStart'),
      ['end'],
    ),
  );

/** A slot as the server and the device hold it. */
export const slotSchema = slotSchemaWith({
  id: idSchema,
  timetableId: idSchema,
  updatedAt: instantSchema,
  editedBy: orNull(v.string()),
});
