/**
 * Operations on local and shared timetables. Slot operations work offline and resolve once the
 * edit is in storage.
 */
import { SLOT_FIELDS, changedFields, withEdit } from '@hearthday/protocol';
import { getReplica } from '../rules/account';
import { TIMETABLE_SCHEMAS } from '../rules/schemas/timetables';
import { buildSaveSlotsChange } from '../rules/slotEdits';
import { slotFieldsSchema } from '../rules/slotForm';
import { getSyncNotices } from '../rules/syncNotices';
import { Refusal } from '../utils/refusal';
import { ignoreNotFound } from './sync/apiError';
import { parseInput } from './sync/parseInput';

const parseTimetableFields = (fields) => parseInput(TIMETABLE_SCHEMAS.timetables.form, fields);

/** In a conflict, the fields that the user did not change come from `serverSlot`. */
function buildRetryDrafts(notice) {
  const edits = notice.edit ? [notice.edit] : (notice.edits ?? []);
  return edits.map(({ slot, changed }) => ({
    slot: withEdit(notice.serverSlot ?? slot, slot, [...changed, 'deleted']),
    changed,
    restoreIfDeleted: true,
  }));
}

export function createTimetables({ records, items, engine, clock, newId }) {
  const isShared = (id) => Boolean(getReplica(records.getState(), id));

  const saveDrafts = (drafts) =>
    records.change((household) =>
      buildSaveSlotsChange(household, drafts, { now: clock.now(), newId }),
    );

  return {
    /** Adds a local timetable, subject to the free limit. Resolves to its id. */
    addTimetable: async (name) => items.add('timetables', parseTimetableFields({ name })),

    /** Requires a connection if the timetable is shared. */
    async renameTimetable(id, name) {
      const fields = parseTimetableFields({ name });
      if (!isShared(id)) return items.update('timetables', id, fields);
      return engine.runCommand(id, async ({ client, patchSnapshot }) => {
        await client.updateTimetable(id, fields);
        await patchSnapshot(fields);
      });
    },

    /** A shared timetable is deleted for every member, which requires its owner and a connection. */
    async deleteTimetable(id) {
      if (isShared(id)) {
        await engine
          .runCommand(id, async ({ client, removeReplica }) => {
            await client.deleteTimetable(id).catch(ignoreNotFound);
            await removeReplica();
          })
          .catch(ignoreNotFound);
      }
      // Also covers a shared timetable that became local while its queue was being sent.
      await items.remove('timetables', id);
    },

    /** Atomically adds one slot with `fields` for each of `weekdays`. Resolves to their ids. */
    async addSlots(timetableId, { weekdays, ...fields }) {
      if (weekdays.length === 0) throw new Refusal('validation.pickWeekday', { field: 'weekdays' });
      const drafts = [...new Set(weekdays)].map((weekday) => ({
        slot: { ...parseInput(slotFieldsSchema, { ...fields, weekday }), id: newId(), timetableId },
        changed: SLOT_FIELDS,
      }));
      await saveDrafts(drafts);
      return drafts.map(({ slot }) => slot.id);
    },

    /**
     * Writes only the `values` that differ from `originalSlot`, the slot when the editor opened, so
     * a concurrent change to another field is preserved.
     */
    async updateSlot(originalSlot, values) {
      const fields = parseInput(slotFieldsSchema, { ...originalSlot, ...values });
      const changed = changedFields(originalSlot, fields);
      if (changed.length > 0) await saveDrafts([{ slot: { ...originalSlot, ...fields }, changed }]);
    },

    deleteSlot: (slot) => saveDrafts([{ slot: { ...slot, deleted: true }, changed: ['deleted'] }]),

    /** Reverts an item of `sharing.fetchRecentChanges`, writing only the fields that it changed. */
    revertChange({ before, after }) {
      const slot = before ? { ...before, updatedAt: after.updatedAt } : { ...after, deleted: true };
      return saveDrafts([{ slot, changed: changedFields(after, slot), restoreIfDeleted: true }]);
    },

    /** Saves a notice's edits again and dismisses it, in one write. Used by `sharing.retryNotice`. */
    reapplyEdits: (noticeId) =>
      records.change((household) => {
        const notice = getSyncNotices(household).find(({ id }) => id === noticeId);
        const drafts = notice ? buildRetryDrafts(notice) : [];
        if (drafts.length === 0) return null;
        return buildSaveSlotsChange(household, drafts, { now: clock.now(), newId, noticeId });
      }),
  };
}
