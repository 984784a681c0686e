import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';
import { useTimeOfDay } from '../../hooks/useToday';
import { formatTime } from '../../i18n/format';
import { color } from '../../theme/tokens';
import { minutesOf } from '../../utils/days';

const Line = styled.View`
  position: absolute;
  right: 0px;
  left: 0px;
  height: 2px;
  background-color: ${color('accent')};
`;

/** Marks the current time in today's column while it is within `hours`. */
export default function CurrentTimeLine({ hours, getOffset }) {
  const { t } = useTranslation();
  const time = useTimeOfDay();
  const minute = minutesOf(time);
  if (!hours.includes(Math.floor(minute / 60))) return null;
  return (
    <Line
      role="img"
      aria-label={t('timetable.now', { time: formatTime(time) })}
      style={{ top: getOffset(minute), pointerEvents: 'none' }}
    />
  );
}
