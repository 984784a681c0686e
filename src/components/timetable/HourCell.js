import { memo } from 'react';
import { Platform } from 'react-native';
import { styled } from 'styled-components/native';
import { t } from '../../i18n';
import { formatTime, formatWeekday } from '../../i18n/format';
import { color } from '../../theme/tokens';
import { timeAt } from '../../utils/days';
import Tappable from '../common/Tappable';
import { openNewSlot } from './slotRoutes';

const Cell = styled(Tappable)`
  border-top-width: 1px;
  border-left-width: 1px;
  border-color: ${color('line')};
`;

/** An empty grid cell. Tapping it starts a new slot at `weekday` and `hour`. */
function HourCell({ timetableId, weekday, hour, height }) {
  const start = timeAt(hour * 60);
  return (
    <Cell
      // Skipped by keyboard and screen-reader navigation: the add button opens the same form.
      tabIndex={-1}
      aria-hidden={Platform.OS !== 'web'}
      aria-label={t('timetable.addSlotAt', {
        day: formatWeekday(weekday, 'long'),
        time: formatTime(start),
      })}
      style={{ height }}
      onPress={() => openNewSlot(timetableId, { weekday, start })}
    />
  );
}

export default memo(HourCell);
