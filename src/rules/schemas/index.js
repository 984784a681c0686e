import { countdowns } from './countdowns';
import { doneMarks, entitlements, settings } from './device';
import { TIMETABLE_SCHEMAS } from './timetables';

/** Every kind of stored record: the schema of the `record` and, where it has one, of its `form`. */
export const SCHEMAS = { countdowns, ...TIMETABLE_SCHEMAS, settings, entitlements, doneMarks };
