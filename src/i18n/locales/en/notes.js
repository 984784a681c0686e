export const notes = {
  untitled: 'Photo note',
  photoDenied:
    'Hearthday isn’t allowed to use your camera or photos. You can still save the note as text.',
  photoUnreadable: 'That photo can’t be read. Choose another.',
  photoFailed: 'Couldn’t save the photo. Free some space or choose it again.',
};
