/** What an edit writes, and what a change changed. */
import { SLOT_FIELDS } from './slot.js';

const isTime = (field) => field === 'start' || field === 'end';

/** The fields that differ between two versions of a slot; all of them for a new slot. */
export const changedFields = (before, after) =>
  SLOT_FIELDS.filter((field) => !before || before[field] !== after[field]);

/** `slot` with the `changed` fields of `edit`. Start and end move together, so they never cross. */
export function withEdit(slot, edit, changed = SLOT_FIELDS) {
  const movesTimes = changed.some(isTime);
  const written = SLOT_FIELDS.filter(
    (field) => changed.includes(field) || (movesTimes && isTime(field)),
  );
  return { ...slot, ...Object.fromEntries(written.map((field) => [field, edit[field]])) };
}
