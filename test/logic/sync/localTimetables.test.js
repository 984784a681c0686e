/** Timetables without an account, the selectors, and the free limit. */
import { MAX_SLOTS } from '@hearthday/protocol';
import { getAccount } from '../../../src/rules/account';
import { itemCount } from '../../../src/rules/plans';
import { getSyncNotices } from '../../../src/rules/syncNotices';
import { getAffectedMembers, getTimetables } from '../../../src/rules/timetables';
import { INVITE_CODE } from '../../support/memoryApi';
import {
  PIANO,
  startAsMember,
  startAsOwner,
  startSignedOut,
  startWithLocalTimetable,
} from './fixture';

let fixture;

describe('without an account', () => {
  const addSlots = (values) =>
    fixture.app.timetables.addSlots(fixture.timetableId, { ...PIANO, ...values });

  beforeEach(async () => {
    fixture = await startSignedOut({ apiUrl: undefined });
    await fixture.addLocalTimetable();
  });

  test('addSlots adds one slot per weekday', async () => {
    await addSlots({ weekdays: [5, 1] });

    expect(fixture.getTimetable().slots.map(({ weekday }) => weekday)).toEqual([1, 2, 5]);
  });

  test.each([
    ['weekdays', { weekdays: [] }],
    ['subject', { weekdays: [1], subject: ' ' }],
    ['end', { weekdays: [1], end: '14:00' }],
  ])('addSlots reports an invalid `%s` on its field', async (field, values) => {
    await expect(addSlots(values)).rejects.toMatchObject({ details: { field } });
  });

  test('addSlots rejects a slot beyond MAX_SLOTS', async () => {
    for (let slotCount = 1; slotCount < MAX_SLOTS; slotCount += 1)
      await addSlots({ weekdays: [1] });

    await expect(addSlots({ weekdays: [1] })).rejects.toThrow('too_many_slots');
  }, 30_000);

  test('updateSlot persists across a restart', async () => {
    await fixture.updateSlot({ place: 'Hall' });
    await fixture.restartApp();

    expect(fixture.getSlot().place).toBe('Hall');
  });

  test('deleteSlot removes the slot record', async () => {
    await fixture.app.timetables.deleteSlot(fixture.getSlot());

    expect(fixture.app.household().slots).toEqual([]);
  });

  test('renameTimetable changes the name', async () => {
    await fixture.app.timetables.renameTimetable(fixture.timetableId, 'Amelia');

    expect(fixture.getTimetable().name).toBe('Amelia');
  });

  test('deleteTimetable removes the timetable with its slots', async () => {
    await fixture.app.timetables.deleteTimetable(fixture.timetableId);

    expect(fixture.app.household()).toMatchObject({ timetables: [], slots: [] });
  });
});

describe('joining a timetable that has the id of a local one', () => {
  beforeEach(async () => {
    fixture = await startWithLocalTimetable();
    fixture.api.createOtherUsersTimetable(fixture.getTimetable());
  });

  test('replaces an identical local timetable', async () => {
    await fixture.app.sharing.acceptInvite(INVITE_CODE);

    expect(fixture.getTimetables()).toMatchObject([{ shared: true }]);
  });

  test('keeps a local timetable with newer edits as a separate timetable', async () => {
    await fixture.updateSlot({ place: 'Hall' });
    await fixture.app.sharing.acceptInvite(INVITE_CODE);

    const localTimetables = fixture.getTimetables().filter(({ shared }) => !shared);
    expect(localTimetables).toMatchObject([{ slots: [{ place: 'Hall' }] }]);
  });
});

test.each([
  ['a local timetable', 1, startWithLocalTimetable],
  ['an owned shared timetable', 1, startAsOwner],
  ['a joined timetable', 0, startAsMember],
])('%s counts as %i towards the free limit', async (_name, expectedCount, startFixture) => {
  fixture = await startFixture();

  expect(itemCount(fixture.app.household())).toBe(expectedCount);
});

test.each(Object.entries({ getAccount, getTimetables, getAffectedMembers, getSyncNotices }))(
  '%s returns the same reference after an unrelated record changes',
  async (_name, selector) => {
    fixture = await startAsOwner();
    const expected = selector(fixture.app.household());

    await fixture.app.items.add('countdowns', { title: 'Trip', date: '2027-06-01' });

    expect(selector(fixture.app.household())).toBe(expected);
  },
);
