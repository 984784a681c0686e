export const settings = {
  title: 'Settings',
  becomeOwner: 'Start your own records',
  becomeOwnerDetail: 'Adds countdowns, reminders and the rest. Shared timetables stay.',
  notifications: {
    title: 'Notifications',
    test: 'Send a test notification',
    testSent: 'A test notification was sent.',
    countdownTime: 'Countdown reminders arrive at',
  },
  data: {
    title: 'Your data',
    export: 'Export as JSON',
    exportDetail: 'A backup of every record and photo.',
    exporting: 'Preparing the backup…',
    restore: 'Restore a backup',
    restoreDetail: 'Adds to what is here. The newer version of a record is kept.',
    restoring: 'Restoring…',
    restored_zero: '0 records restored: everything in this backup is already here.',
    restored_one: '1 record restored.',
    restored_other: '{{count}} records restored.',
    exportUnreadable: 'Export unreadable records',
    deleteAll: {
      title: 'Delete all data?',
      message:
        'Every record, photo and reminder on this device is deleted, and so are the timetables you share. You leave those you joined. This can’t be undone.',
      confirmLabel: 'Delete all data',
    },
    deleteFailed: 'Nothing on this device has been deleted. {{reason}}',
    deleteLocal: {
      title: 'Wipe this device only?',
      message:
        'Everything on this device is deleted, and shared timetables stay on the server. This can’t be undone.',
      confirmLabel: 'Wipe this device only',
    },
  },
};
