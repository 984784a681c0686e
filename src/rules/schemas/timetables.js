/** The records behind timetables. */
import { idSchema, slotSchema, timetableNameSchema } from '@hearthday/protocol';
import * as v from 'valibot';
import { stampSchema } from './fields';

export const TIMETABLE_SCHEMAS = {
  timetables: {
    form: v.object({ name: timetableNameSchema }),
    record: v.object({ id: idSchema, name: timetableNameSchema, updatedAt: stampSchema }),
  },
  slots: { record: slotSchema },
};
