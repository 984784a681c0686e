/** Simulates the Android launcher that hosts the widget. */
import { AppRegistry } from 'react-native';
import { WIDGET_INFO, nativeState } from './nativeModules';

/** Runs the registered headless task, as Android does on each widget event. */
export async function runWidgetTask(widgetAction = 'WIDGET_UPDATE') {
  nativeState.widgetTrees = null;
  AppRegistry.startHeadlessTask(1, 'RNWidgetBackgroundTask', { ...WIDGET_INFO, widgetAction });
  await jest.advanceTimersByTimeAsync(0);
}

const flattenTree = (node) => [node, ...node.children.flatMap(flattenTree)];

/** Returns the nodes of the last drawn tree in pre-order. `colorScheme` is "light" or "dark". */
export const getWidgetNodes = (colorScheme = 'light') =>
  flattenTree(nativeState.widgetTrees[colorScheme]);

export const getWidgetTexts = (colorScheme) =>
  getWidgetNodes(colorScheme).flatMap(({ props }) => props.text ?? []);
