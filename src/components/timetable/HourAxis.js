import { memo } from 'react';
import isEqual from 'react-fast-compare';
import { Animated } from 'react-native';
import { useTheme } from 'styled-components/native';
import { formatHour } from '../../i18n/format';
import { timeAt } from '../../utils/days';
import Text from '../common/Text';

/** The hour labels. Translating by `scrollX` pins them to the left edge as the grid scrolls. */
function HourAxis({ hours, hourHeight, width, scrollX }) {
  const backgroundColor = useTheme().colors.card;
  return (
    <Animated.View
      aria-hidden
      style={{ width, backgroundColor, zIndex: 1, transform: [{ translateX: scrollX }] }}
    >
      {hours.map((hour) => (
        <Text
          key={hour}
          variant="caption"
          tone="muted"
          align="center"
          style={{ height: hourHeight }}
        >
          {formatHour(timeAt(hour * 60)).replace(/\s/, '\n')}
        </Text>
      ))}
    </Animated.View>
  );
}

export default memo(HourAxis, isEqual);
