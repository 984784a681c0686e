/** When each kind of item wants to notify. */
import { LAST_DAY, addDays, anniversaryFrom, dayPart, timePart } from '../../utils/days';
import { memoizePerRecord } from '../../utils/memoize';
import { earliest } from '../../utils/order';
import { occurrenceFrom } from '../repeats';

function dDayFrom({ date, repeatYearly }, day) {
  const dDay = repeatYearly ? anniversaryFrom(date, day) : date;
  return dDay >= day && dDay <= LAST_DAY ? dDay : null;
}

function countdownDayFrom(countdown, day) {
  const notice = countdown.remindDaysBefore;
  if (notice === null) return null;
  const announced = dDayFrom(countdown, addDays(day, notice));
  return earliest(dDayFrom(countdown, day), announced && addDays(announced, -notice));
}

const noteDayFrom = ({ reminderAt }, day) =>
  reminderAt !== null && reminderAt >= day ? dayPart(reminderAt) : null;

/**
 * `dayFrom(item, day)` is the first day from `day` on which the item notifies, or null, and
 * `firstDayFrom` is the same, remembered from one plan to the next.
 */
export const SOURCES = [
  {
    kind: 'reminder',
    itemsOf: ({ reminders }) => reminders,
    dayFrom: occurrenceFrom,
    timeOf: ({ start }) => timePart(start),
  },
  {
    kind: 'countdown',
    itemsOf: ({ countdowns }) => countdowns,
    dayFrom: countdownDayFrom,
    timeOf: (_, settings) => settings.countdownTime,
  },
  {
    kind: 'note',
    itemsOf: ({ notes }) => notes,
    dayFrom: noteDayFrom,
    timeOf: ({ reminderAt }) => timePart(reminderAt),
  },
].map((source) => ({ ...source, firstDayFrom: memoizePerRecord(source.dayFrom) }));
