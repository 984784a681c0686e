import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { useToday } from '../../hooks/useToday';
import { standingOf, withYearSettled } from '../../rules/countdowns';
import { daySchema } from '../../rules/schemas/fields';
import StandingSummary from './StandingSummary';

/** What the card will say for the form's `draft`. */
export default function CountdownPreview({ draft }) {
  const { t } = useTranslation();
  const today = useToday();
  const standing = v.is(daySchema, draft.date) ? standingOf(withYearSettled(draft), today) : null;
  const title = standing
    ? draft.title.trim() || t('countdowns.untitled')
    : t('countdowns.previewEmpty');
  return <StandingSummary caption={t('countdowns.preview')} title={title} standing={standing} />;
}
