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
