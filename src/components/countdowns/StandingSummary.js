import { dLabel, spokenLabel, yearsLabel } from '../../i18n/countdowns';
import { formatDay } from '../../i18n/format';
import Column from '../common/Column';
import Row from '../common/Row';
import SummaryCard from '../common/SummaryCard';
import Text from '../common/Text';

/** The dark card that gives one countdown's `standing`, or only a `title` when there is none. */
export default function StandingSummary({ caption, title, standing }) {
  const detail =
    standing &&
    [formatDay(standing.date, 'near'), yearsLabel(standing)].filter(Boolean).join(' · ');
  const spoken = [caption, title, standing && spokenLabel(standing.days), detail]
    .filter(Boolean)
    .join(', ');

  return (
    <SummaryCard accessible role="summary" aria-label={spoken}>
      <Row $gap="md">
        <Column $grow>
          <Text variant="tag" tone="accentOnSummary">
            {caption}
          </Text>
          <Text variant="heading" tone="onSummary" numberOfLines={2}>
            {title}
          </Text>
          {standing && (
            <Text variant="detail" tone="mutedOnSummary">
              {detail}
            </Text>
          )}
        </Column>
        {standing && (
          <Text variant="display" tone="accentOnSummary" maxFontSizeMultiplier={1.2}>
            {dLabel(standing.days)}
          </Text>
        )}
      </Row>
    </SummaryCard>
  );
}
