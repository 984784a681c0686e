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

  async function keepPhoto(pickedUri) {
    try {
      return await photos.keep(pickedUri);
    } catch (cause) {
      throw new Refusal('notes.photoFailed', { cause });
    }
  }

  return {
    tidyingPhotos,
    photoUri: (name) => photos.uriOf(name),

    /** Takes the values of the note form, and adds a note when `id` is absent. */
    async save(id, { pickedUri, ...fields }) {
      if (!id) await plan.makeRoom();
      const note = pickedUri ? { ...fields, photoPath: await keepPhoto(pickedUri) } : fields;
      return tidyingPhotos([photoOf(id), note.photoPath], () =>
        id ? items.update('notes', id, note) : items.add('notes', note),
      );
    },

    remove: (id) => tidyingPhotos([photoOf(id)], () => items.remove('notes', id)),

    setLineDone: (id, index, done) =>
      items.revise('notes', id, (note) => ({
        ...note,
        checklist: note.checklist?.map((line, at) => (at === index ? { ...line, done } : line)),
      })),
  };
}
