/** The days on which a reminder falls, found by arithmetic however long ago it began. */
import {
  LAST_DAY,
  addDays,
  anniversaryFrom,
  dayInMonth,
  dayOfMonth,
  dayPart,
  monthOf,
  sameDayIn,
  weekdayOf,
  yearOf,
} from '../utils/days';
import { earliest } from '../utils/order';

/** `monthDay` in the month that is `shift` months from that of `day`. */
function inMonth(day, shift, monthDay) {
  const months = yearOf(day) * 12 + monthOf(day) - 1 + shift;
  return dayInMonth(Math.floor(months / 12), (months % 12) + 1, monthDay);
}

/** The nearest of `weekdays`, going forwards (1) or backwards (-1) from `day`. */
function nearestWeekday(day, weekdays, direction) {
  const from = weekdayOf(day);
  const gaps = weekdays.map((weekday) => (direction * (weekday - from) + 7) % 7);
  return addDays(day, direction * Math.min(...gaps));
}

/** Each repeat's nearest match `from` a day on and `until` a day, whatever the start and end. */
const MATCHES = {
  none: {
    from: ({ start }) => dayPart(start),
    until: ({ start }) => dayPart(start),
  },
  daily: {
    from: (_, day) => day,
    until: (_, day) => day,
  },
  weekly: {
    from: ({ weekdays }, day) => nearestWeekday(day, weekdays, 1),
    until: ({ weekdays }, day) => nearestWeekday(day, weekdays, -1),
  },
  monthly: {
    from({ monthDay }, day) {
      const match = inMonth(day, 0, monthDay);
      return match >= day ? match : inMonth(day, 1, monthDay);
    },
    until({ monthDay }, day) {
      const match = inMonth(day, 0, monthDay);
      return match <= day ? match : inMonth(day, -1, monthDay);
    },
  },
  yearly: {
    from: ({ start }, day) => anniversaryFrom(dayPart(start), day),
    until({ start }, day) {
      const match = sameDayIn(yearOf(day), start);
      return match <= day ? match : sameDayIn(yearOf(day) - 1, start);
    },
  },
};

export const REPEATS = Object.keys(MATCHES);

/** Drops what the repeat doesn't use. A monthly one without a day takes that of its start. */
export function withRepeatSettled(reminder) {
  const { repeat, start, weekdays, monthDay, endDate } = reminder;
  return {
    ...reminder,
    weekdays: repeat === 'weekly' ? weekdays : [],
    monthDay: repeat === 'monthly' ? (monthDay ?? dayOfMonth(start)) : null,
    endDate: repeat === 'none' ? null : endDate,
  };
}

/** The day of the first occurrence on or after `day`, or null. */
export function occurrenceFrom(reminder, day) {
  const first = dayPart(reminder.start);
  const match = MATCHES[reminder.repeat].from(reminder, day > first ? day : first);
  return match >= day && match <= (reminder.endDate ?? LAST_DAY) ? match : null;
}

/** The day of the last occurrence on or before `day`, or null. */
export function occurrenceUntil(reminder, day) {
  const last = earliest(day, reminder.endDate);
  const match = MATCHES[reminder.repeat].until(reminder, last);
  return match <= last && match >= dayPart(reminder.start) ? match : null;
}
