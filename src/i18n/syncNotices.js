/** Formats the notices that `getSyncNotices` returns. */
import { SLOT_FIELDS, changedFields, withEdit } from '@hearthday/protocol';
import { t } from './index';
import {
  formatChangeTitle,
  formatEditorName,
  formatSlotChange,
  formatSlotName,
  formatSlotValues,
} from './slotChanges';

const formatReason = (reason) => t(`sync.refusals.${reason}`);

function formatEditValues({ slot, changed }) {
  if (slot.deleted) return t('sync.conflict.deletion');
  const isNewSlot = changed.length === SLOT_FIELDS.length;
  return formatSlotValues(slot, isNewSlot ? [] : changed);
}

function appendEditList(message, edits) {
  if (edits.length === 0) return message;
  const lines = edits.map((edit) =>
    t('sync.unappliedEdits.line', {
      slot: formatSlotName(edit.slot),
      localValues: formatEditValues(edit),
    }),
  );
  return [message, t('sync.unappliedEdits.heading', { count: edits.length }), ...lines].join('\n');
}

function formatConflictNotice({ edit, serverSlot, editor: member }) {
  const slot = formatSlotName(edit.slot);
  const editor = formatEditorName(member ?? {});
  const localSlot = withEdit(serverSlot, edit.slot, [...edit.changed, 'deleted']);
  const conflictingFields = changedFields(serverSlot, localSlot);
  if (conflictingFields.length === 0) {
    return {
      title: t('sync.conflict.sameTitle', { slot }),
      message: t('sync.conflict.same', { editor }),
    };
  }
  const message = serverSlot.deleted
    ? t('sync.conflict.deleted', { editor, localValues: formatEditValues(edit) })
    : t('sync.conflict.changed', {
        editor,
        localValues: formatEditValues({ ...edit, changed: conflictingFields }),
        serverValues: formatSlotValues(serverSlot, conflictingFields),
      });
  return {
    title: t('sync.conflict.title', { slot }),
    message,
    actionLabel: t('sync.conflict.useMine'),
  };
}

const NOTICE_FORMATTERS = {
  conflict: formatConflictNotice,
  changed: ({ timetableName, change }) => ({
    title: formatChangeTitle(timetableName),
    message: formatSlotChange(change),
  }),
  rejected: ({ edit, reason }) => ({
    title: t('sync.rejected.title', { slot: formatSlotName(edit.slot) }),
    message: t('sync.rejected.message', {
      reason: formatReason(reason),
      localValues: formatEditValues(edit),
    }),
    actionLabel: t('common.retry'),
  }),
  removed: ({ timetableName: name, edits, timetableExists }) => ({
    title: t(timetableExists ? 'sync.removed.rejoinedTitle' : 'sync.removed.title', { name }),
    message: appendEditList(
      t(timetableExists ? 'sync.removed.rejoined' : 'sync.removed.message'),
      edits,
    ),
    actionLabel: timetableExists && edits.length > 0 ? t('common.retry') : null,
  }),
  unshared: ({ timetableName: name, edits, timetableExists }) => ({
    title: t('sync.unshared.title', { name }),
    message: appendEditList(t('sync.unshared.message'), edits),
    actionLabel: timetableExists && edits.length > 0 ? t('sync.conflict.useMine') : null,
  }),
  uploadRejected: ({ timetableName: name, reason, timetableExists }) => ({
    title: t('sync.uploadRejected.title', { name }),
    message: t('sync.uploadRejected.message', { reason: formatReason(reason) }),
    actionLabel: timetableExists ? t('common.retry') : null,
  }),
};

/** Returns `{title, message, actionLabel}`. `actionLabel` is null if `retryNotice` does not apply. */
export const formatSyncNotice = (notice) => ({
  actionLabel: null,
  ...NOTICE_FORMATTERS[notice.type](notice),
});
