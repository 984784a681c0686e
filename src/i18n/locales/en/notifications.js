export const notifications = {
  channel: 'Reminders',
  reminder: 'Due at {{time}}',
  note: 'A reminder from your notes',
  moreTitle: 'You have more reminders',
  more: 'Open Hearthday to see what’s due and keep them coming.',
  testTitle: 'Notifications are working',
  test: 'This is how Hearthday will remind you.',
  notAllowed: 'Notifications are turned off. Allow them for Hearthday in your device’s settings.',
  failed: 'Some notifications couldn’t be set. Your reminders still show on Today.',
  exactAlarms: {
    title: 'Get reminders on time',
    message:
      'Android can deliver reminders up to an hour late unless you allow “Alarms & reminders” for Hearthday.',
    confirmLabel: 'Open settings',
    cancelLabel: 'Not now',
  },
};
