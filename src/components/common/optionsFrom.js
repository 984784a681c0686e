import { t } from '../../i18n';

/** Chip options for `values`, worded from the strings under `group`. */
export const optionsFrom = (values, group, looks = {}) =>
  values.map((value) => ({ value, label: t(`${group}.${value}`), ...looks[value] }));

/** Filter options: "All", whose value is null, comes first. */
export const withAll = (options) => [{ value: null, label: t('common.all') }, ...options];
