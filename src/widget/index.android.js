/** Connects the home screen widget to Android, and to the running app. */
import { isRunningInExpoGo } from 'expo';
import { registerWidgetTaskHandler, requestWidgetUpdate } from 'react-native-android-widget';
import { darkTheme, lightTheme } from '../theme';
import { pageToShow, readSnapshot } from './snapshot';
import { startSnapshotWriter } from './snapshotWriter';
import TodayWidget from './TodayWidget';

// As in app.json.
const WIDGET_NAME = 'Today';

function bothLooks(snapshot, clock) {
  const page = pageToShow(snapshot, clock);
  return {
    light: <TodayWidget page={page} theme={lightTheme} />,
    dark: <TodayWidget page={page} theme={darkTheme} />,
  };
}

/** Draws the stored snapshot when Android asks: on adding or resizing, and every half hour. */
export function registerWidget({ storage, clock }) {
  registerWidgetTaskHandler(async ({ renderWidget }) => {
    renderWidget(bothLooks(await readSnapshot(storage), clock));
  });
}

/** Takes the device's parts and the stores. Returns a function that stops it. */
export function keepWidgetCurrent(parts) {
  // Expo Go lacks the library's native half.
  if (isRunningInExpoGo()) return () => {};
  return startSnapshotWriter({
    ...parts,
    draw: (snapshot) =>
      requestWidgetUpdate({
        widgetName: WIDGET_NAME,
        renderWidget: () => bothLooks(snapshot, parts.clock),
      }),
  });
}
