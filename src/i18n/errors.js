/** Words for what went wrong. */
import { Refusal } from '../utils/refusal';
import { formatNumber } from './format';
import { t } from './index';

export const wordError = (error) =>
  error instanceof Refusal ? t(error.code, error.details) : t('common.unexpected');

/** Words for a schema's issue with one field. */
export const wordIssue = ({ message, requirement }) =>
  t([`validation.${message}`, 'validation.invalid'], {
    limit: typeof requirement === 'number' ? formatNumber(requirement) : undefined,
    example: formatNumber(1234.5),
  });
