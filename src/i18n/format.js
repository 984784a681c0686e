/** Dates, times, numbers and money as the device's locale writes them. */
import { addDays, dayAsUtcDate, timeAsUtcDate } from '../utils/days';

const A_SUNDAY = '2023-12-31';

const DATE_STYLES = {
  full: { weekday: 'short', day: 'numeric', month: 'short', year: 'numeric' },
  plain: { day: 'numeric', month: 'short', year: 'numeric' },
  near: { weekday: 'short', day: 'numeric', month: 'short' },
  heading: { weekday: 'long', day: 'numeric', month: 'long' },
  longWeekday: { weekday: 'long' },
  shortWeekday: { weekday: 'short' },
};

let locale = {};
const formatters = new Map();
const formattedTimes = new Map();

/** Takes the device's `{tag, uses24HourClock}`. Until then the engine's own locale applies. */
export function setFormatLocale(deviceLocale) {
  locale = deviceLocale;
  formatters.clear();
  formattedTimes.clear();
}

// Making a formatter costs about a hundred times as much as using one.
function formatter(Format, name, options) {
  if (!formatters.has(name)) formatters.set(name, new Format(locale.tag, options));
  return formatters.get(name);
}

const dateFormatter = (name, options) =>
  formatter(Intl.DateTimeFormat, name, { ...options, calendar: 'gregory', timeZone: 'UTC' });

function clockFormatter(name, options) {
  const hourCycle = { true: 'h23', false: 'h12' }[locale.uses24HourClock];
  return dateFormatter(name, { hour: 'numeric', hourCycle, ...options });
}

/** `style` is "full" (Sat, May 22, 2027), "plain" (no weekday), "near" (no year) or "heading". */
export const formatDay = (day, style = 'full') =>
  dateFormatter(style, DATE_STYLES[style]).format(dayAsUtcDate(day));

/** `width` is "short" or "long". */
export const formatWeekday = (weekday, width = 'short') =>
  formatDay(addDays(A_SUNDAY, weekday), `${width}Weekday`);

/** Cached, because the week grid formats the same few times for every slot and cell. */
export function formatTime(time) {
  if (!formattedTimes.has(time)) {
    const timeFormatter = clockFormatter('time', { minute: '2-digit' });
    formattedTimes.set(time, timeFormatter.format(timeAsUtcDate(time)));
  }
  return formattedTimes.get(time);
}

/** A time without its AM or PM, for where its place on the timetable tells which. */
export const formatBareTime = (time) => formatTime(time).replace(/^\P{Nd}+|\P{Nd}+$/gu, '');

/** The hour alone, as on the timetable's axis. */
export const formatHour = (time) => clockFormatter('hour').format(timeAsUtcDate(time));

export const formatNumber = (number) =>
  formatter(Intl.NumberFormat, 'number', { maximumFractionDigits: 4 }).format(number);

export const formatMoney = (amount, currency) =>
  formatter(Intl.NumberFormat, currency, { style: 'currency', currency }).format(amount);
