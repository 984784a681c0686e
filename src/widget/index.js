/** Only Android has the widget: see index.android.js. */
export function registerWidget() {}

export const keepWidgetCurrent = () => () => {};
