/** Words for a reminder's repeat and its occurrences. */
import { WEEKDAYS } from '@hearthday/protocol';
import { dayGap, dayPart, timePart, yearOf } from '../utils/days';
import { formatDay, formatTime, formatWeekday } from './format';
import { t } from './index';

const NAMED_DAYS = { '-1': 'yesterday', 0: 'today', 1: 'tomorrow' };

/** "Every day" or "Every Mon, Thu". */
export function weekdaysLabel(weekdays) {
  if (weekdays.length === WEEKDAYS.length) return t('reminders.every.daily');
  const days = weekdays.map((weekday) => formatWeekday(weekday)).join(', ');
  return t('reminders.every.weekly', { days });
}

/** "Once", "Every Mon, Thu" or "Monthly on the 31st until Jun 30, 2027". */
export function repeatLabel({ repeat, weekdays, monthDay, endDate }) {
  const every =
    repeat === 'weekly'
      ? weekdaysLabel(weekdays)
      : t(`reminders.every.${repeat}`, { count: monthDay ?? undefined, ordinal: true });
  return endDate ? t('reminders.until', { every, date: formatDay(endDate, 'plain') }) : every;
}

/** "Tomorrow, 8:00 AM" or "Sun, Feb 28, 9:00 AM", with the year if it isn't this one. */
export function occurrenceLabel(dateTime, today) {
  const date = dayPart(dateTime);
  const name = NAMED_DAYS[dayGap(today, date)];
  const style = yearOf(date) === yearOf(today) ? 'near' : 'full';
  const day = name ? t(`reminders.days.${name}`) : formatDay(date, style);
  return t('reminders.dayAndTime', { day, time: formatTime(timePart(dateTime)) });
}
