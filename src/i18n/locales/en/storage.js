export const storage = {
  writeFailed: 'Couldn’t save. This device’s storage may be full: free some space and try again.',
  readFailedTitle: 'Couldn’t open your records',
  readFailed: 'This device’s storage didn’t answer. Nothing has been changed or deleted.',
  unreadable_one: '1 record couldn’t be read. It is set aside untouched, and the rest are fine.',
  unreadable_other:
    '{{count}} records couldn’t be read. They are set aside untouched, and the rest are fine.',
};
