export const widget = {
  title: 'Today',
  empty: 'Nothing due today',
  allDone: 'All done for today',
  stale: 'Open app to refresh',
  more: '{{count}} more in the app',
  updateFailed: 'The home screen widget couldn’t be updated, so it may be out of date.',
};
