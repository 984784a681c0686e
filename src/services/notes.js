/** Saving and deleting notes together with their photos. */
import { Refusal } from '../utils/refusal';

export function createNotes({ records, items, plan, photos }) {
  const photoOf = (id) => records.getState().notes.find((note) => note.id === id)?.photoPath;

  /** Runs `action`, and whether it works or not, deletes those `names` that no note then shows. */
  async function tidyingPhotos(names, action) {
    try {
      return await action();
    } finally {
      const { status, notes } = records.getState();
      const shown = new Set(notes.map((note) => note.photoPath));
      const unused = status === 'ready' ? names.filter((name) => name && !shown.has(name)) : [];
      // A file left behind must not make a saved note look unsaved, and be saved again.
      await Promise.all(unused.map((name) => photos.remove(name))).catch(console.error);
    }
  }

  /** The note form's values as a record's fields. */
  async function withPhotoKept({ pickedUri, ...fields }) {
    if (!pickedUri) return fields;
    try {
      return { ...fields, photoPath: await photos.keep(pickedUri) };
    } catch (cause) {
      throw new Refusal('notes.photoFailed', { cause });
    }
  }

  return {
    tidyingPhotos,
    photoUri: (name) => photos.uriOf(name),

    async add(values) {
      // Before the photo is kept, or quitting at the paywall would leave its file behind.
      await plan.makeRoom();
      const note = await withPhotoKept(values);
      return tidyingPhotos([note.photoPath], () => items.add('notes', note));
    },

    async update(id, values) {
      const note = await withPhotoKept(values);
      await tidyingPhotos([photoOf(id), note.photoPath], () => items.update('notes', id, note));
    },

    remove: (id) => tidyingPhotos([photoOf(id)], () => items.remove('notes', id)),

    setLineDone: (id, index, done) =>
      items.revise('notes', id, (note) => ({
        ...note,
        checklist: note.checklist?.map((line, at) => (at === index ? { ...line, done } : line)),
      })),
  };
}
