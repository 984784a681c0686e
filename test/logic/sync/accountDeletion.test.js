/** Deleting the account, and deleting all data. */
import { FIXED_TOKEN, FIXED_USER } from '../../../dev/standIns/fixedUser';
import { getAffectedMembers } from '../../../src/rules/timetables';
import { OTHER_USER } from '../../support/memoryApi';
import { settle } from '../../support/testDevice';
import { PULL_ROUTE, startAsMember, startAsOwner } from './fixture';

let fixture;

describe('deleteAccount', () => {
  test('makes an owned timetable local', async () => {
    fixture = await startAsOwner();
    await fixture.app.account.deleteAccount();

    expect(fixture.getTimetables()).toMatchObject([
      { shared: false, slots: [{ subject: 'Piano' }] },
    ]);
  });

  test('removes every record of a member', async () => {
    fixture = await startAsMember();
    await fixture.app.account.deleteAccount();

    expect(fixture.getStoredText()).not.toContain(FIXED_USER.id);
  });

  test('keeps the account when offline', async () => {
    fixture = await startAsOwner();
    await fixture.setOnline(false);

    await expect(fixture.app.account.deleteAccount()).rejects.toThrow('unreachable');

    expect(fixture.getAccount()).not.toBeNull();
  });

  test('on another device makes an owned timetable local at the next sign-in', async () => {
    fixture = await startAsOwner();
    const { api } = fixture;
    const user = { ...FIXED_USER, id: '00000000-0000-4000-8000-000000000002' };
    api.timetables.clear();
    api.overrideRoute('POST /auth/signin', () =>
      api.createJsonResponse(200, { token: FIXED_TOKEN, user }),
    );

    await fixture.signIn();

    expect(fixture.getTimetables()).toMatchObject([{ name: 'Mia', shared: false }]);
  });

  test('getAffectedMembers lists who loses which timetable', async () => {
    fixture = await startAsOwner();
    fixture.api.joinAsOtherUser(fixture.timetableId);
    await settle();

    expect(getAffectedMembers(fixture.app.household())).toEqual([
      { timetableName: 'Mia', memberNames: ['Sam'] },
    ]);
  });
});

describe('deleting all data', () => {
  const eraseAllData = (options) => fixture.app.backup.eraseEverything(options);

  beforeEach(async () => {
    fixture = await startAsOwner();
  });

  test('deletes owned timetables on the server', async () => {
    await eraseAllData();

    expect(fixture.api.timetables.size).toBe(0);
  });

  test('leaves joined timetables', async () => {
    fixture = await startAsMember();
    await eraseAllData();

    expect(fixture.getServerTimetable().users).toEqual([OTHER_USER]);
  });

  test('removes the timetable from storage', async () => {
    await eraseAllData();
    await settle();

    expect(fixture.getStoredText()).not.toContain('Mia');
  });

  test('changes nothing when offline', async () => {
    await fixture.setOnline(false);
    const expectedText = fixture.getStoredText();

    await expect(eraseAllData()).rejects.toMatchObject({ temporary: true });

    expect(fixture.getStoredText()).toBe(expectedText);
  });

  test('`deviceOnly` sends no request', async () => {
    await eraseAllData({ deviceOnly: true });

    expect(fixture.api.requests).toEqual([]);
  });

  test('a response that arrives afterwards is discarded', async () => {
    let sendResponse;
    fixture.api.overrideRoute(
      PULL_ROUTE,
      (forwardRequest) =>
        new Promise((resolve) => {
          sendResponse = () => resolve(forwardRequest());
        }),
    );
    await fixture.updateSlotAsOtherUser({ place: 'Hall' });

    await eraseAllData({ deviceOnly: true });
    sendResponse();
    await settle();

    expect(fixture.getStoredText()).not.toContain('Mia');
  });
});
