import { WEEKDAYS } from '@hearthday/protocol';
import { formatWeekday } from '../../i18n/format';

export const getWeekdayOptions = () =>
  WEEKDAYS.map((weekday) => ({
    value: weekday,
    isCompact: true,
    label: formatWeekday(weekday),
    'aria-label': formatWeekday(weekday, 'long'),
  }));
