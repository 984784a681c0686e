/** Calendar days as `YYYY-MM-DD` and times as `HH:mm`. Counted in UTC, where no clock changes. */
import dayjs from 'dayjs';
import customParseFormat from 'dayjs/plugin/customParseFormat';
import utc from 'dayjs/plugin/utc';

dayjs.extend(utc);
dayjs.extend(customParseFormat);

export const FIRST_DAY = '1900-01-01';
export const LAST_DAY = '2199-12-31';
export const MINUTE_MS = 60_000;
export const DAY_MS = 86_400_000;

const twoDigits = (number) => String(number).padStart(2, '0');

export const yearOf = (day) => Number(day.slice(0, 4));

export const monthOf = (day) => Number(day.slice(5, 7));

export const dayOfMonth = (day) => Number(day.slice(8, 10));

/** 1 for Monday to 7 for Sunday. */
export const weekdayOf = (day) => new Date(day).getUTCDay() || 7;

/** Whole days from `from` to `to`; negative when `to` is earlier. */
export const dayGap = (from, to) => (Date.parse(to) - Date.parse(from)) / DAY_MS;

export const addDays = (day, count) =>
  new Date(Date.parse(day) + count * DAY_MS).toISOString().slice(0, 10);

/** Lands on the month's last day when the month is shorter. */
export const addMonths = (day, count) => dayjs.utc(day).add(count, 'month').format('YYYY-MM-DD');

/** That date of the month, or the month's last day when the month is shorter. */
export function dayInMonth(year, month, date) {
  const prefix = `${year}-${twoDigits(month)}`;
  const fitting = date <= 28 ? date : Math.min(date, dayjs.utc(`${prefix}-01`).daysInMonth());
  return `${prefix}-${twoDigits(fitting)}`;
}

/** The anniversary of `day` in `year`. 29 February falls on the 28th in other years. */
export const sameDayIn = (year, day) => dayInMonth(year, monthOf(day), dayOfMonth(day));

/** `day` itself or its first anniversary that is on or after `from`. */
export function anniversaryFrom(day, from) {
  if (day >= from) return day;
  const thisYears = sameDayIn(yearOf(from), day);
  return thisYears >= from ? thisYears : sameDayIn(yearOf(from) + 1, day);
}

/** Minutes since midnight. */
export const minutesOf = (time) => Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));

/** The time that many minutes after midnight, at most 23:59. */
export const timeAt = (minutes) =>
  dayjs.utc(Math.min(minutes * MINUTE_MS, DAY_MS - MINUTE_MS)).format('HH:mm');

/** A `Date` whose UTC fields show `time`, for pickers and formatters. */
export const timeAsUtcDate = (time) => dayjs.utc(time, 'HH:mm', true).toDate();

/** A `Date` at noon UTC on `day`, for pickers and formatters. */
export const dayAsUtcDate = (day) => new Date(`${day}T12:00:00Z`);

/** The day of a local datetime, `YYYY-MM-DDTHH:mm`. */
export const dayPart = (dateTime) => dateTime.slice(0, 10);

/** The time of a local datetime. */
export const timePart = (dateTime) => dateTime.slice(11, 16);

/** Returns the first local datetime after `dateTime` whose minutes are 00. */
export const getNextFullHour = (dateTime) =>
  dayjs.utc(dateTime).add(1, 'hour').format('YYYY-MM-DDTHH:00');
