import { FIXED_TOKEN, FIXED_USER } from '../../../dev/standIns/fixedUser';
import { settle } from '../../support/testDevice';
import { PIANO, startAsMember, startAsOwner } from '../sync/fixture';
import { exportJson, exportText, restoreText } from './helpers';

describe.each([
  ['owned', startAsOwner],
  ['joined', startAsMember],
])('a shared timetable that is %s', (_description, startFixture) => {
  let fixture;
  let backupText;

  beforeEach(async () => {
    fixture = await startFixture();
    backupText = await exportText(fixture.app);
  });

  test('is exported without its owner, members, invite or revision', () => {
    expect(JSON.parse(backupText).timetables).toEqual([
      { id: fixture.timetableId, name: 'Mia', updatedAt: fixture.getTimetable().updatedAt },
    ]);
  });

  test('is exported with its queued edits as plain slots', async () => {
    await fixture.setOnline(false);
    await fixture.updateSlot({ place: 'Hall' });

    const [slot] = (await exportJson(fixture.app)).slots;

    expect(slot).toMatchObject({ ...PIANO, place: 'Hall' });
    expect(slot).not.toHaveProperty('pending');
  });

  test('is not changed by a backup with a newer name and slot', async () => {
    const expected = fixture.getTimetables();
    const backup = JSON.parse(backupText);
    const updatedAt = '2099-01-01T00:00:00.000Z';
    Object.assign(backup.timetables[0], { name: 'Leo', updatedAt });
    Object.assign(backup.slots[0], { place: 'Hall', updatedAt });

    expect(await restoreText(fixture.app, JSON.stringify(backup))).toBe(0);

    expect(fixture.getTimetables()).toEqual(expected);
  });

  test('does not get a deleted slot back from a backup', async () => {
    await fixture.app.timetables.deleteSlot(fixture.getSlot());
    await settle();

    expect(await restoreText(fixture.app, backupText)).toBe(0);

    expect(fixture.getTimetable().slots).toEqual([]);
  });

  test('is restored as a local timetable after deleting all data', async () => {
    await fixture.app.backup.eraseEverything();

    await restoreText(fixture.app, backupText);

    expect(fixture.getTimetables()).toMatchObject([{ name: 'Mia', shared: false, slots: [PIANO] }]);
  });

  test('replaces its restored local copy at sign-in', async () => {
    await fixture.updateSlot({ place: 'Hall' });
    await fixture.app.backup.eraseEverything({ deviceOnly: true });
    await restoreText(fixture.app, backupText);

    await fixture.signIn();

    expect(fixture.getTimetables()).toMatchObject([{ shared: true, slots: [{ place: 'Hall' }] }]);
  });
});

test('a backup contains no token, email address or invite code', async () => {
  const fixture = await startAsOwner();

  const backupText = await exportText(fixture.app);

  expect(backupText).not.toContain(FIXED_TOKEN);
  expect(backupText).not.toContain(FIXED_USER.email);
  expect(backupText).not.toContain(fixture.getTimetable().invite.code);
});
