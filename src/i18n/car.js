/** Words for an odometer and for when a service is due. */
import { formatDay, formatNumber } from './format';
import { t } from './index';

export const formatKm = (km) => t('car.km', { km: formatNumber(km) });

/** "Read today" or "Read 31 days ago", for a `readingAge`. */
export const readingAgeLabel = (age) =>
  age === null ? t('car.neverRead') : t('car.read', { count: age });

/** "Overdue" or "Due Oct 7, 2027", for a `nextService`. */
export function dueLabel({ overdue, date }) {
  if (overdue) return t('car.overdue');
  return date ? t('car.dueOn', { date: formatDay(date, 'plain') }) : t('car.noDueDate');
}

/** Formats a service item's intervals: "Every 10,000 km / 12 months". */
export function formatServiceInterval({ intervalKm, intervalMonths }) {
  const intervals = [
    intervalKm && formatKm(intervalKm),
    intervalMonths && t('car.item.months', { count: intervalMonths }),
  ];
  return t('car.item.interval', { interval: intervals.filter(Boolean).join(' / ') });
}

/** Formats a `paceOf` result: "about 33 km a day". */
export function formatDailyDistance({ km, days, assumed }) {
  const distance = formatKm(Math.round(km / days));
  return t(assumed ? 'car.assumedDailyDistance' : 'car.dailyDistance', { distance });
}
