/** Shows a day (`YYYY-MM-DD`) or a time (`HH:mm`), and opens the phone's picker to change it. */
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useImperativeHandle, useRef, useState } from 'react';
import { AccessibilityInfo, Keyboard, Platform } from 'react-native';
import { styled } from 'styled-components/native';
import { formatDay, formatTime } from '../i18n/format';
import { FIRST_DAY, LAST_DAY, dayAsUtcDate, dayPart, timeAsUtcDate, timePart } from '../utils/days';
import { wallClockAt } from '../utils/wallClock';
import { clock } from './clock';
import { readLocale } from './locale';
import PickerSheet from './PickerSheet';

const MODES = {
  date: {
    formatValue: formatDay,
    extractValue: dayPart,
    toUtcDate: dayAsUtcDate,
    limits: { minimumDate: dayAsUtcDate(FIRST_DAY), maximumDate: dayAsUtcDate(LAST_DAY) },
  },
  time: { formatValue: formatTime, extractValue: timePart, toUtcDate: timeAsUtcDate },
};

// TouchableOpacity forwards `accessibilityRole` but not `role`.
const PickerButton = styled.TouchableOpacity.attrs({ accessibilityRole: 'button' })`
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
  const buttonRef = useRef(null);
  const [iosPickerProps, setIosPickerProps] = useState(null);
  const { formatValue, extractValue, toUtcDate, limits } = MODES[mode];
  const text = value ? formatValue(value) : placeholder;

  // A form calls `focus()` on its first invalid field. On a native view that is a no-op.
  useImperativeHandle(ref, () => ({
    focus() {
      Keyboard.dismiss();
      AccessibilityInfo.sendAccessibilityEvent(buttonRef.current, 'focus');
    },
  }));

  const handlePick = (date) => onChange(extractValue(date.toISOString()));

  function openPicker() {
    Keyboard.dismiss();
    const pickerProps = {
      mode,
      value: toUtcDate(value || extractValue(wallClockAt(clock.now(), clock.zone()))),
      // In the local time zone, the picker can return a historical date one day early.
      timeZoneName: 'UTC',
      ...limits,
    };
    if (Platform.OS === 'ios') {
      setIosPickerProps(pickerProps);
    } else {
      DateTimePickerAndroid.open({
        ...pickerProps,
        is24Hour: readLocale().uses24HourClock,
        // Reaching a birth year month by month would take hundreds of taps.
        startOnYearSelection: !value,
        onValueChange: (_event, date) => handlePick(date),
      });
    }
  }

  return (
    <>
      <PickerButton ref={buttonRef} aria-label={label} aria-valuetext={text} onPress={openPicker}>
        <Value $empty={!value}>{text}</Value>
      </PickerButton>
      {iosPickerProps && (
        <PickerSheet
          title={label}
          pickerProps={iosPickerProps}
          onPick={handlePick}
          onClose={() => setIosPickerProps(null)}
        />
      )}
    </>
  );
}
