import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';
import { formatWeekday } from '../../i18n/format';
import { color, radius, size, space } from '../../theme/tokens';
import Tappable from '../common/Tappable';
import Text from '../common/Text';

const HeadingButton = styled(Tappable)`
  flex-grow: 1;
  min-height: ${size('target')};
  align-items: center;
  justify-content: center;
`;

const Highlight = styled.View`
  padding: ${space('xs')} 6px;
  border-radius: ${radius('sm')};
  background-color: ${({ $isToday }) => color($isToday ? 'accent' : 'card')};
`;

/** A column heading that opens the slots of `weekday` as a list. */
export default function DayHeading({ timetableId, weekday, width, isToday }) {
  const { t } = useTranslation();
  const day = formatWeekday(weekday, 'long');
  return (
    <HeadingButton
      aria-label={isToday ? t('timetable.dayToday', { day }) : day}
      style={{ width }}
      onPress={() => router.navigate(`/timetable/day?id=${timetableId}&weekday=${weekday}`)}
    >
      <Highlight $isToday={isToday}>
        <Text variant="tag" tone={isToday ? 'onAccent' : 'text'} numberOfLines={1}>
          {formatWeekday(weekday)}
        </Text>
      </Highlight>
    </HeadingButton>
  );
}
