import { render, screen } from 'expo-router/testing-library';
import { createRef } from 'react';
import { Keyboard } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import Appearance from '../../src/components/shell/Appearance';
import DateTimeInput from '../../src/device/DateTimeInput';
import { openPicker, pickDate, pickTime } from '../support/phone/picker';

const INSETS = { top: 47, right: 0, bottom: 34, left: 0 };

/** Renders an input labelled "When" and returns its `onChange` mock. */
function renderInput(props) {
  const onChange = jest.fn();
  render(
    <SafeAreaInsetsContext value={INSETS}>
      <Appearance>
        <DateTimeInput label="When" placeholder="Choose" onChange={onChange} {...props} />
      </Appearance>
    </SafeAreaInsetsContext>,
  );
  return onChange;
}

test('the date picker opens at noon UTC on the current value', async () => {
  renderInput({ mode: 'date', value: '1958-05-22' });
  const picker = await openPicker('When');
  expect(picker.getOptions()).toMatchObject({
    timeZoneName: 'UTC',
    value: Date.parse('1958-05-22T12:00Z'),
  });
});

test('the date picker opens on today when the value is null', async () => {
  renderInput({ mode: 'date', value: null });
  const picker = await openPicker('When');
  expect(picker.getOptions().value).toBe(Date.parse('2027-05-10T12:00Z'));
});

test('the date picker is limited to the years 1900 to 2199', async () => {
  renderInput({ mode: 'date', value: null });
  const picker = await openPicker('When');
  expect(picker.getOptions()).toMatchObject({
    minimumDate: Date.parse('1900-01-01T12:00Z'),
    maximumDate: Date.parse('2199-12-31T12:00Z'),
  });
});

test('a picked date is passed to onChange as YYYY-MM-DD', async () => {
  const onChange = renderInput({ mode: 'date', value: null });
  await pickDate('When', '1958-05-22');
  expect(onChange.mock.calls).toEqual([['1958-05-22']]);
});

test('a picked time is passed to onChange as HH:mm', async () => {
  const onChange = renderInput({ mode: 'time', value: '09:00' });
  await pickTime('When', '02:30');
  expect(onChange.mock.calls).toEqual([['02:30']]);
});

test('cancelling the picker does not call onChange', async () => {
  const onChange = renderInput({ mode: 'date', value: '2027-05-22' });
  const picker = await openPicker('When');
  await picker.cancel();
  expect(onChange).not.toHaveBeenCalled();
});

test('the formatted value is exposed to screen readers', () => {
  renderInput({ mode: 'date', value: '2027-05-22' });
  expect(screen.getByLabelText('When')).toHaveAccessibilityValue({ text: /22.*2027/ });
});

test('focus() dismisses the keyboard, which could cover the field', () => {
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  const ref = createRef();
  renderInput({ mode: 'date', value: null, ref });
  ref.current.focus();
  expect(dismiss).toHaveBeenCalledTimes(1);
});
