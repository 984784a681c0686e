import { noteTitle } from '../../../src/i18n/notes';
import { SCHEMAS } from '../../../src/rules/schemas';
import { formErrors } from '../../support/records';
import { startTestApp } from '../../support/testDevice';

let app;
let id;
beforeEach(async () => {
  app = await startTestApp();
  id = await app.notes.add({ text: 'Slip', pickedUri: 'first' });
});

const note = () => app.household().notes[0];

function expectOnlyPhoto(content) {
  expect([...app.device.photos.stored]).toEqual([[note().photoPath, btoa(content)]]);
}

test('editing the text keeps the photo, and a new photo replaces it', async () => {
  await app.notes.update(id, { text: 'Signed', photoPath: note().photoPath, pickedUri: null });
  expectOnlyPhoto('first');
  await app.notes.update(id, { photoPath: note().photoPath, pickedUri: 'second' });
  expectOnlyPhoto('second');
});

test.each([
  ['taking the photo off', () => app.notes.update(id, { photoPath: null })],
  ['deleting the note', () => app.notes.remove(id)],
])('%s deletes the file', async (_, act) => {
  await act();
  expect(app.device.photos.stored.size).toBe(0);
});

test('a failed save keeps the old photo and leaves no new one', async () => {
  app.device.storage.failing.writes = true;
  for (const save of [app.notes.add, (values) => app.notes.update(id, values)]) {
    await expect(save({ pickedUri: 'second' })).rejects.toMatchObject({
      code: 'storage.writeFailed',
    });
    expectOnlyPhoto('first');
  }
});

test('a photo that cannot be kept is refused in words, and the note is unchanged', async () => {
  app.device.photos.keep = () => Promise.reject(new Error('The disk is full'));
  await expect(app.notes.update(id, { text: 'New', pickedUri: 'second' })).rejects.toMatchObject({
    code: 'notes.photoFailed',
  });
  expect(note().text).toBe('Slip');
});

test('blank checklist lines are dropped, and quick ticks all count', async () => {
  await app.notes.update(id, { checklist: ['Milk', ' ', 'Eggs', 'Tea'].map((text) => ({ text })) });
  await Promise.all([app.notes.setLineDone(id, 0, true), app.notes.setLineDone(id, 2, true)]);
  expect(note().checklist).toEqual([
    { text: 'Milk', done: true },
    { text: 'Eggs', done: false },
    { text: 'Tea', done: true },
  ]);
});

test('the form needs text, a photo or a list, and takes 5,000 characters', () => {
  const errors = (values) => formErrors(SCHEMAS.notes.form, values);
  expect(errors({ text: ' ', checklist: [{ text: '' }] })).toEqual({
    text: 'Write something or add a photo.',
  });
  expect(errors({ text: '', pickedUri: 'first' })).toEqual({});
  expect(errors({ text: '🎂'.repeat(5000) })).toEqual({});
  expect(errors({ text: 'a'.repeat(5001) })).toEqual({ text: 'Use at most 5,000 characters.' });
});

test('a note is titled by its first line, cut between characters', () => {
  expect(noteTitle({ text: '🎂'.repeat(61) })).toBe(`${'🎂'.repeat(60)}…`);
  expect(noteTitle({ text: '', checklist: [{ text: 'Milk' }] })).toBe('Milk');
  expect(noteTitle({ text: '', checklist: null })).toBe('Photo note');
});
