import { memo, useMemo, useRef, useState } from 'react';
import isEqual from 'react-fast-compare';
import { Animated, Platform, ScrollView, useWindowDimensions } from 'react-native';
import { styled, useTheme } from 'styled-components/native';
import { useToday } from '../../hooks/useToday';
import { computeWeekLayout } from '../../rules/weekLayout';
import { color, radius } from '../../theme/tokens';
import { weekdayOf } from '../../utils/days';
import Column from '../common/Column';
import Row from '../common/Row';
import DayColumn from './DayColumn';
import DayHeading from './DayHeading';
import { computeGridSizes, sumWidths } from './gridSizes';
import HourAxis from './HourAxis';

const Container = styled.View`
  flex: 1;
  overflow: hidden;
  border-top-left-radius: ${radius('md')};
  border-top-right-radius: ${radius('md')};
  background-color: ${color('card')};
`;

/** Monday to Sunday by hour. A grid wider than the window scrolls horizontally. */
function WeekGrid({ timetableId, slots }) {
  const { size, space } = useTheme();
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const currentWeekday = weekdayOf(useToday());
  const layout = useMemo(() => computeWeekLayout(slots), [slots]);
  const { axisWidth, hourHeight, dayWidths } = useMemo(
    () => computeGridSizes(layout, fontScale),
    [layout, fontScale],
  );
  const horizontalScrollRef = useRef(null);
  const [scrollX] = useState(() => new Animated.Value(0));

  function scrollToToday() {
    const todayRightEdge = axisWidth + sumWidths(dayWidths.slice(0, currentWeekday));
    if (todayRightEdge <= windowWidth) return;
    horizontalScrollRef.current.scrollTo({ x: todayRightEdge - windowWidth, animated: false });
  }

  const days = layout.days.map((day, index) => ({
    ...day,
    timetableId,
    width: dayWidths[index],
    isToday: day.weekday === currentWeekday,
  }));

  return (
    <Container>
      <Animated.ScrollView
        ref={horizontalScrollRef}
        horizontal
        bounces={false}
        scrollEventThrottle={16}
        contentContainerStyle={{ flexGrow: 1, width: axisWidth + sumWidths(dayWidths) }}
        onLayout={scrollToToday}
        onScroll={Animated.event([{ nativeEvent: { contentOffset: { x: scrollX } } }], {
          useNativeDriver: Platform.OS !== 'web',
        })}
      >
        <Column $grow>
          <Row style={{ paddingLeft: axisWidth }}>
            {days.map((day) => (
              <DayHeading key={day.weekday} {...day} />
            ))}
          </Row>
          <ScrollView contentContainerStyle={{ paddingBottom: size.addButton + space.xl }}>
            <Row $align="stretch">
              <HourAxis
                hours={layout.hours}
                hourHeight={hourHeight}
                width={axisWidth}
                scrollX={scrollX}
              />
              {days.map((day) => (
                <DayColumn
                  key={day.weekday}
                  hours={layout.hours}
                  hourHeight={hourHeight}
                  {...day}
                />
              ))}
            </Row>
          </ScrollView>
        </Column>
      </Animated.ScrollView>
    </Container>
  );
}

// Each sync response yields new slot objects, mostly unchanged, so props are compared by value.
export default memo(WeekGrid, isEqual);
