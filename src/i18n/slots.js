/** Display text for a timetable slot. */
import { formatTime, formatWeekday } from './format';
import { t } from './index';

export const formatTimeRange = ({ start, end }) => `${formatTime(start)}–${formatTime(end)}`;

/** Returns null when the slot has neither `pickupTime` nor `pickupBy`. */
export function formatPickup({ pickupTime, pickupBy: name }) {
  if (!pickupTime) return name ? t('agenda.pickupBy', { name }) : null;
  return t(name ? 'agenda.pickupAtBy' : 'agenda.pickupAt', { time: formatTime(pickupTime), name });
}

/** The screen-reader label of a grid block, which is too small to display every field. */
export const formatSlotAccessibilityLabel = (slot) =>
  [
    slot.subject,
    t(`timetable.kinds.${slot.kind}`),
    formatWeekday(slot.weekday, 'long'),
    formatTimeRange(slot),
    slot.place,
    formatPickup(slot),
    slot.pending && t('timetable.pending'),
  ]
    .filter(Boolean)
    .join(', ');
