import { router } from 'expo-router';
import { memo } from 'react';
import { styled, useTheme } from 'styled-components/native';
import { dLabel, milestoneLabel, spokenLabel, yearsLabel } from '../../i18n/countdowns';
import { formatDay } from '../../i18n/format';
import { COUNTDOWN_LOOKS } from '../../theme/looks';
import { color, radius, space } from '../../theme/tokens';
import Column from '../common/Column';
import IconTile from '../common/IconTile';
import Tappable from '../common/Tappable';
import Text from '../common/Text';
import DeferredCardGlow from './DeferredCardGlow';

const Surface = styled(Tappable)`
  flex-direction: row;
  align-items: center;
  gap: ${space('md')};
  min-height: 72px;
  padding: ${space('sm')} ${space('lg')} ${space('sm')} ${space('md')};
  overflow: hidden;
  border-radius: ${radius('md')};
  background-color: ${({ $fill }) => color($fill)};
`;

const TONES = {
  ahead: { fill: 'card', glow: 'cardGlow', title: 'text', detail: 'muted', label: 'text' },
  today: {
    fill: 'accent',
    glow: 'accentGlow',
    title: 'onAccent',
    detail: 'onAccent',
    label: 'onAccent',
  },
  past: { fill: 'card', glow: 'cardGlow', title: 'text', detail: 'muted', label: 'muted' },
};

const tonesFor = (days) => [TONES.past, TONES.today, TONES.ahead][Math.sign(days) + 1];

/** It glows on D-Day, and once when `justSaved`, to show where it landed in the list. */
function CountdownCard({ standing, today, justSaved }) {
  const { colors } = useTheme();
  const { countdown, days } = standing;
  const tones = tonesFor(days);
  const date = formatDay(standing.date);
  const note = yearsLabel(standing) ?? milestoneLabel(standing, today);

  return (
    <Surface
      $fill={tones.fill}
      aria-label={[countdown.title, spokenLabel(days), date, note].filter(Boolean).join(', ')}
      onPress={() => router.navigate(`/countdown/form?id=${countdown.id}`)}
    >
      {(days === 0 || justSaved) && (
        <DeferredCardGlow
          key={countdown.updatedAt}
          color={colors[tones.glow]}
          pulses={days === 0 ? 3 : 1}
        />
      )}
      <IconTile {...COUNTDOWN_LOOKS[countdown.category]} />
      <Column $grow>
        <Text variant="strong" tone={tones.title} numberOfLines={3}>
          {countdown.title}
        </Text>
        <Text variant="detail" tone={tones.detail}>
          {date}
        </Text>
        {note && (
          <Text variant="tag" tone={tones.detail}>
            {note}
          </Text>
        )}
      </Column>
      <Text variant="title" tone={tones.label} maxFontSizeMultiplier={1.4}>
        {dLabel(days)}
      </Text>
    </Surface>
  );
}

export default memo(CountdownCard);
