/** Drives the native date and time picker: a dialog on Android, a spinner in a modal on iOS. */
import { fireEvent, screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';
import { nativeState } from './nativeModules';
import { flushUpdates, pressButton } from './screens';

const getSpinner = () => screen.UNSAFE_getByType('RNDateTimePicker');

const androidPicker = {
  getOptions: () => nativeState.dateDialog.options,
  async confirm(timestamp) {
    nativeState.dateDialog.confirm(timestamp);
    await flushUpdates();
  },
  async cancel() {
    nativeState.dateDialog.dismiss();
    await flushUpdates();
  },
};

const iosPicker = {
  getOptions: () => ({ ...getSpinner().props, value: getSpinner().props.date }),
  async confirm(timestamp) {
    fireEvent(getSpinner(), 'change', { nativeEvent: { timestamp } });
    await pressButton('Done');
  },
  cancel: () => pressButton('Cancel'),
};

/** Presses the field labelled `label` and resolves to the open picker. */
export async function openPicker(label) {
  await pressButton(label);
  return Platform.select({ android: androidPicker, ios: iosPicker });
}

/** `day` is `YYYY-MM-DD`. */
export async function pickDate(label, day) {
  const picker = await openPicker(label);
  await picker.confirm(Date.parse(`${day}T12:00Z`));
}

/** `time` is `HH:mm`. */
export async function pickTime(label, time) {
  const picker = await openPicker(label);
  await picker.confirm(Date.parse(`2027-05-10T${time}Z`));
}
