export const notes = {
  title: 'Notes',
  add: 'Add note',
  new: 'New note',
  edit: 'Edit note',
  emptyTitle: 'No notes yet',
  empty: 'Jot something down, or take a photo of the letter from school.',
  moreLines: '{{count}} more',
  takePhoto: 'Take photo',
  choosePhoto: 'Choose photo',
  removePhoto: 'Remove photo',
  fields: {
    text: 'Text',
    checklist: 'Checklist',
    photo: 'Photo',
    reminderDate: 'Reminder date',
    reminderTime: 'Reminder time',
  },
  untitled: 'Photo note',
  photoDenied:
    'Hearthday isn’t allowed to use your camera or photos. You can still save the note as text.',
  photoUnreadable: 'That photo can’t be read. Choose another.',
  photoFailed: 'Couldn’t save the photo. Free some space or choose it again.',
};
