import { serviceItems, vehicles } from './car';
import { countdowns } from './countdowns';
import { doneMarks, entitlements, settings } from './device';
import { gifts } from './gifts';
import { notes } from './notes';
import { reminders } from './reminders';
import { routines } from './routines';
import { TIMETABLE_SCHEMAS } from './timetables';

/** Every kind of stored record: the schema of the `record` and, where it has one, of its `form`. */
export const SCHEMAS = {
  countdowns,
  reminders,
  ...TIMETABLE_SCHEMAS,
  vehicles,
  serviceItems,
  gifts,
  routines,
  notes,
  settings,
  entitlements,
  doneMarks,
};
