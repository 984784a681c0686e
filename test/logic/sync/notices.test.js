/** Notices about other members' changes. */
import { formatSlotChange } from '../../../src/i18n/slotChanges';
import { MAX_CHANGE_NOTICES } from '../../../src/rules/replicas';
import { OTHER_USER } from '../../support/memoryApi';
import { PIANO, startAsMember } from './fixture';

let fixture;

beforeEach(async () => {
  fixture = await startAsMember();
});

test('notices are ordered newest first', async () => {
  await fixture.updateSlotAsOtherUser({ place: 'Hall' });
  await fixture.updateSlotAsOtherUser({ place: 'Gym' });

  expect(fixture.getNotices().map(({ change }) => change.after.place)).toEqual(['Gym', 'Hall']);
});

test('a change that modifies no field creates no notice', async () => {
  await fixture.updateSlotAsOtherUser({ place: PIANO.place });

  expect(fixture.getNotices()).toEqual([]);
});

test('dismissNotices removes only the given notices', async () => {
  await fixture.createConflict({ place: 'Hall' }, { place: 'Gym' });
  const [conflictNotice, changeNotice] = fixture.getNotices();

  await fixture.app.sharing.dismissNotices([changeNotice]);

  expect(fixture.getNotices()).toEqual([conflictNotice]);
});

test('MAX_CHANGE_NOTICES evicts change notices only', async () => {
  await fixture.createConflict({ place: 'Hall' }, { place: 'Gym' });
  for (let index = 0; index < MAX_CHANGE_NOTICES; index += 1) {
    await fixture.updateSlotAsOtherUser({ place: `Room ${index}` });
  }

  expect(fixture.getNotices().map(({ type }) => type)).toEqual([
    'conflict',
    ...Array(MAX_CHANGE_NOTICES).fill('changed'),
  ]);
});

describe('formatSlotChange', () => {
  const slot = { ...PIANO, pickupBy: null, deleted: false };
  const deletedSlot = { ...slot, deleted: true };
  const editor = { editedBy: OTHER_USER.id, editorName: 'Sam' };
  const deletion = { ...editor, before: slot, after: deletedSlot };

  test.each([
    ['Sam added Piano on Tuesday: time 15:00–16:00, place Room 4, pickup 16:00', null, slot],
    [
      'Sam put back Piano on Tuesday: time 15:00–16:00, place Room 4, pickup 16:00',
      deletedSlot,
      slot,
    ],
    ['Sam deleted Piano on Tuesday', slot, deletedSlot],
    ['Sam changed Piano on Tuesday: day Tuesday → Friday', slot, { ...slot, weekday: 5 }],
    [
      'Sam changed Piano on Tuesday: time 15:00–16:00 → 15:00–16:30',
      slot,
      { ...slot, end: '16:30' },
    ],
    ['Sam changed Piano on Tuesday: pickup 16:00 → not set', slot, { ...slot, pickupTime: null }],
  ])('formats "%s"', (expectedText, before, after) => {
    expect(formatSlotChange({ ...editor, before, after })).toBe(expectedText);
  });

  test('uses "You" for currentUid', () => {
    expect(formatSlotChange(deletion, OTHER_USER.id)).toBe('You deleted Piano on Tuesday');
  });

  test('uses "Someone" for a deleted account', () => {
    expect(formatSlotChange({ ...deletion, editorName: null })).toBe(
      'Someone deleted Piano on Tuesday',
    );
  });
});
