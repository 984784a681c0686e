export const backup = {
  cutOff: 'This backup is cut off or broken, so nothing was changed. Copy or download it again.',
  foreign: 'This file isn’t a Hearthday backup, so nothing was changed.',
  readFailed:
    'This file couldn’t be read, so nothing was changed. Check that it’s a Hearthday backup and has finished downloading. If you edited it, save it as UTF-8.',
  newer: 'This backup is from a newer version of Hearthday. Update the app, then restore it.',
  damaged: 'This backup is damaged at “{{place}}”, so nothing was changed.',
  tooLarge: 'This backup is over 200 MB, the most that Hearthday can restore.',
  leaveOutPhotos: {
    title: 'Export without photos?',
    message: 'With your photos the backup would be over 200 MB, which is too large to restore.',
    confirmLabel: 'Export without photos',
    cancelLabel: 'Cancel',
  },
};
