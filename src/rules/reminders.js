/** Where a reminder stands: what was missed, and what comes next. */
import { addDays, dayGap, dayPart, timePart } from '../utils/days';
import { memoizePerRecord } from '../utils/memoize';
import { ascending } from '../utils/order';
import { compareText } from '../utils/text';
import { wallClockAt } from '../utils/wallClock';
import { markOf } from './doneMarks';
import { occurrenceFrom, occurrenceUntil } from './repeats';

export const REMINDER_CATEGORIES = ['health', 'medication', 'subscription', 'household', 'other'];

const dateTimeOn = (reminder, day) => `${day}T${timePart(reminder.start)}`;

function predatesItem(reminder, day, zone) {
  // No zone is more than a day from UTC, so only a close call needs the costly conversion.
  const gap = dayGap(dayPart(reminder.createdAt), day);
  if (Math.abs(gap) > 1) return gap < 0;
  return dateTimeOn(reminder, day) < wallClockAt(Date.parse(reminder.createdAt), zone);
}

const latestDay = memoizePerRecord(occurrenceUntil);
const comingDay = memoizePerRecord(occurrenceFrom);

/** The day of the occurrence to be done by `today`: today's, or else one that can be overdue. */
export function dueDayOf(reminder, today, zone) {
  const day = latestDay(reminder, today);
  if (day === null || day === today) return day;
  return reminder.repeat === 'daily' || predatesItem(reminder, day, zone) ? null : day;
}

function standingOf(reminder, household, { today, time, zone }) {
  const isDone = (day) => markOf(household, reminder.id, day);
  const hasPassed = (day) => day < today || (day === today && timePart(reminder.start) < time);

  let next = comingDay(reminder, today);
  while (next && (hasPassed(next) || isDone(next))) {
    next = occurrenceFrom(reminder, addDays(next, 1));
  }
  const due = dueDayOf(reminder, today, zone);
  return {
    reminder,
    next: next && dateTimeOn(reminder, next),
    missed: due && hasPassed(due) && !isDone(due) ? dateTimeOn(reminder, due) : null,
  };
}

const placeOf = ({ next, missed }) => next ?? missed;

const byNearness = (a, b) =>
  Number(!placeOf(a)) - Number(!placeOf(b)) ||
  ascending(placeOf(a), placeOf(b)) ||
  compareText(a.reminder.title, b.reminder.title);

/**
 * `{reminder, next, missed}` for each reminder at `now` (`{today, time, zone}`), nearest first and
 * finished ones last. `next` and `missed` are local datetimes that aren't done, or null.
 */
export const remindersInOrder = (household, now) =>
  household.reminders.map((reminder) => standingOf(reminder, household, now)).sort(byNearness);
