export const permission = {
  off: 'Notifications are off, so reminders show only on Today.',
  offInBrowser:
    'Notifications are off, so reminders show only on Today. Allow them in this site’s settings, beside the address bar.',
  turnOn: 'Turn on notifications',
  openSettings: 'Open settings',
};
