/** Shows a day (`YYYY-MM-DD`) or a time (`HH:mm`), and opens the phone's picker to change it. */
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Keyboard, Platform } from 'react-native';
import { styled } from 'styled-components/native';
import { formatDay, formatTime } from '../i18n/format';
import { FIRST_DAY, LAST_DAY, dayAsUtcDate, dayPart, timeAsUtcDate, timePart } from '../utils/days';
import { wallClockAt } from '../utils/wallClock';
import { clock } from './clock';
import { readLocale } from './locale';
import PickerSheet from './PickerSheet';

const MODES = {
  date: {
    format: formatDay,
    partOf: dayPart,
    asUtcDate: dayAsUtcDate,
    limits: { minimumDate: dayAsUtcDate(FIRST_DAY), maximumDate: dayAsUtcDate(LAST_DAY) },
  },
  time: { format: formatTime, partOf: timePart, asUtcDate: timeAsUtcDate },
};

const Box = styled.TouchableOpacity`
  flex: 1;
  justify-content: center;
  min-height: 48px;
  padding: 0 14px;
`;

const Value = styled.Text`
  color: ${({ theme, $empty }) => ($empty ? theme.colors.muted : theme.colors.text)};
  font-family: ${({ theme }) => theme.fonts.regular};
  font-size: 16px;
`;

export default function DateTimeInput({ mode, value, onChange, label, placeholder, ref }) {
  const [sheet, setSheet] = useState(null);
  const { format, partOf, asUtcDate, limits } = MODES[mode];
  const text = value ? format(value) : placeholder;

  function open() {
    Keyboard.dismiss();
    const onPick = (date) => onChange(partOf(date.toISOString()));
    const picker = {
      mode,
      value: asUtcDate(value || partOf(wallClockAt(clock.now(), clock.zone()))),
      // In the phone's own zone, an old date can come back a day early.
      timeZoneName: 'UTC',
      ...limits,
    };
    if (Platform.OS === 'ios') {
      setSheet({ picker, onPick });
    } else {
      DateTimePickerAndroid.open({
        ...picker,
        is24Hour: readLocale().uses24HourClock,
        // A birthday lies hundreds of month pages back.
        startOnYearSelection: !value,
        onValueChange: (_event, date) => onPick(date),
      });
    }
  }

  return (
    <>
      <Box ref={ref} role="button" aria-label={label} aria-valuetext={text} onPress={open}>
        <Value $empty={!value}>{text}</Value>
      </Box>
      {sheet && <PickerSheet {...sheet} title={label} onClose={() => setSheet(null)} />}
    </>
  );
}
