/** Formats a slot change: the editor, the slot, and each field's old and new value. */
import { changedFields } from '@hearthday/protocol';
import { formatTime, formatWeekday } from './format';
import { t } from './index';
import { formatTimeRange } from './slots';

/** Formatters by display field, in display order. `times` combines `start` and `end`. */
const FIELD_FORMATTERS = {
  pickupTime: ({ pickupTime }) => pickupTime && formatTime(pickupTime),
  pickupBy: ({ pickupBy }) => pickupBy,
  weekday: ({ weekday }) => formatWeekday(weekday, 'long'),
  times: formatTimeRange,
  place: ({ place }) => place,
  subject: ({ subject }) => subject,
  kind: ({ kind }) => t(`sync.kinds.${kind}`),
};

const SUMMARY_FIELDS = ['times', 'place', 'pickupTime', 'pickupBy'];

function getDisplayFields(slotFields) {
  const fields = slotFields.map((field) => (['start', 'end'].includes(field) ? 'times' : field));
  return Object.keys(FIELD_FORMATTERS).filter((field) => fields.includes(field));
}

const formatFieldLabel = (field) => t(`sync.fields.${field}`);

const formatFieldValue = (slot, field) => FIELD_FORMATTERS[field](slot) ?? t('sync.notSet');

/** Example: "Piano on Tuesday". */
export const formatSlotName = (slot) =>
  t('sync.slot', { subject: slot.subject, day: formatFieldValue(slot, 'weekday') });

/** Example: "pickup 16:30". Falls back to a summary if `slotFields` has no displayable field. */
export function formatSlotValues(slot, slotFields = []) {
  const displayFields = getDisplayFields(slotFields);
  const summaryFields = SUMMARY_FIELDS.filter((field) => FIELD_FORMATTERS[field](slot));
  return (displayFields.length > 0 ? displayFields : summaryFields)
    .map((field) =>
      t('sync.value', { field: formatFieldLabel(field), value: formatFieldValue(slot, field) }),
    )
    .join(', ');
}

/** Example: "Mia’s timetable". Used for in-app notices and push notifications. */
export const formatChangeTitle = (name) => t('sync.change.title', { name });

/** `name` is null for a deleted account or a former member. */
export const formatEditorName = ({ name, isCurrentUser }) =>
  isCurrentUser ? t('sync.you') : (name ?? t('sync.someone'));

/** Example: "Sam changed Piano on Tuesday: pickup 16:00 → 16:30". `currentUid` is optional. */
export function formatSlotChange({ before, after, editedBy, editorName }, currentUid) {
  const isCurrentUser = Boolean(currentUid) && editedBy === currentUid;
  const editor = formatEditorName({ name: editorName, isCurrentUser });
  if (after.deleted) {
    return t('sync.change.deleted', { editor, slot: formatSlotName(before ?? after) });
  }
  if (!before || before.deleted) {
    const key = before ? 'sync.change.restored' : 'sync.change.added';
    return t(key, { editor, slot: formatSlotName(after), details: formatSlotValues(after) });
  }
  const details = getDisplayFields(changedFields(before, after))
    .map((field) =>
      t('sync.change.fromTo', {
        field: formatFieldLabel(field),
        before: formatFieldValue(before, field),
        after: formatFieldValue(after, field),
      }),
    )
    .join(', ');
  return t('sync.change.changed', { editor, slot: formatSlotName(before), details });
}
