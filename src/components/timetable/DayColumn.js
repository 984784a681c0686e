import { memo } from 'react';
import isEqual from 'react-fast-compare';
import { styled } from 'styled-components/native';
import { color } from '../../theme/tokens';
import CurrentTimeLine from './CurrentTimeLine';
import HourCell from './HourCell';
import SlotBlock from './SlotBlock';

const Container = styled.View`
  flex-grow: 1;
  background-color: ${({ $isToday }) => color($isToday ? 'cardGlow' : 'card')};
`;

/** One day of the grid: a cell per hour, with the day's `blocks` positioned over the cells. */
function DayColumn({ timetableId, weekday, blocks, hours, hourHeight, width, isToday }) {
  const getOffset = (minute) => (minute / 60 - hours[0]) * hourHeight;

  return (
    <Container $isToday={isToday} style={{ width }}>
      {hours.map((hour) => (
        <HourCell
          key={hour}
          timetableId={timetableId}
          weekday={weekday}
          hour={hour}
          height={hourHeight}
        />
      ))}
      {blocks.map(({ startMinute, endMinute, ...blockProps }) => (
        <SlotBlock
          key={blockProps.slot.id}
          top={getOffset(startMinute)}
          height={getOffset(endMinute) - getOffset(startMinute)}
          {...blockProps}
        />
      ))}
      {isToday && <CurrentTimeLine hours={hours} getOffset={getOffset} />}
    </Container>
  );
}

export default memo(DayColumn, isEqual);
