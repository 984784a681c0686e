/** Sign-in, sign-out and account switching. */
import { FIXED_TOKEN, FIXED_USER } from '../../../dev/standIns/fixedUser';
import { FIXED_SIGN_IN, OTHER_SIGN_IN } from '../../support/memoryApi';
import { PUT_ROUTE, startAsMember, startSignedOut, startWithLocalTimetable } from './fixture';

let fixture;

describe('signIn', () => {
  beforeEach(async () => {
    fixture = await startSignedOut();
  });

  test('stores the account', async () => {
    await fixture.signIn();

    expect(fixture.getAccount()).toMatchObject({ uid: FIXED_USER.id, name: 'Alex' });
  });

  test('keeps the token out of the record storage', async () => {
    await fixture.signIn();

    expect(fixture.getStoredText()).not.toContain(FIXED_TOKEN);
  });

  test.each([
    ['email', { email: 'alex' }],
    ['name', { name: ' ' }],
    ['code', { code: '00000000' }],
  ])('reports an invalid %s on its field', async (field, values) => {
    await expect(fixture.signIn({ ...FIXED_SIGN_IN, ...values })).rejects.toMatchObject({
      details: { field },
    });
  });

  test.each([
    ['code_rejected', 'refused'],
    ['slow_down', 'refused'],
    ['unavailable', 'unreachable'],
  ])('the error %s sets signInFailure to "%s"', async (reason, expectedFailure) => {
    fixture.api.failRoute('POST /auth/signin', reason);

    await expect(fixture.signIn()).rejects.toMatchObject({ reason });

    expect(fixture.getStatus().signInFailure).toBe(expectedFailure);
  });

  test('success clears signInFailure', async () => {
    await expect(fixture.signIn({ ...FIXED_SIGN_IN, code: '00000000' })).rejects.toThrow();
    await fixture.signIn();

    expect(fixture.getStatus().signInFailure).toBeNull();
  });

  test('a token left by a previous installation is deleted at startup', async () => {
    await fixture.app.device.tokenStore.write(`${FIXED_USER.id} ${FIXED_TOKEN}`);
    await fixture.restartApp();

    expect(await fixture.app.device.tokenStore.read()).toBeNull();
  });

  test('an account restored without its token sets signInRequired', async () => {
    await fixture.signIn();
    await fixture.app.device.tokenStore.clear();
    await fixture.restartApp();

    expect(fixture.getStatus().signInRequired).toBe(true);
  });
});

test('updateName stores the name that the server returns', async () => {
  fixture = await startAsMember();

  await fixture.app.account.updateName(' Alexandra ');

  expect(fixture.getAccount().name).toBe('Alexandra');
});

describe('signOut', () => {
  beforeEach(async () => {
    fixture = await startAsMember();
  });

  test('removes shared timetables from storage', async () => {
    await fixture.app.account.signOut();

    expect(fixture.getStoredText()).not.toContain('Piano');
  });

  test('keeps local timetables', async () => {
    fixture = await startWithLocalTimetable();
    await fixture.app.account.signOut();

    expect(fixture.getSlot().subject).toBe('Piano');
  });

  test('deletes the token even when offline', async () => {
    await fixture.setOnline(false);
    await fixture.app.account.signOut();

    expect(await fixture.app.device.tokenStore.read()).toBeNull();
  });

  test('passes `everywhere` to the server', async () => {
    await fixture.app.account.signOut({ everywhere: true });

    expect(fixture.getRequests('POST /auth/signout')[0].body).toEqual({ everywhere: true });
  });

  test('`everywhere` fails when offline and sync continues', async () => {
    await fixture.setOnline(false);
    await expect(fixture.app.account.signOut({ everywhere: true })).rejects.toThrow('unreachable');
    await fixture.setOnline(true);
    await fixture.updateSlot({ place: 'Hall' });

    expect(fixture.getServerSlot().place).toBe('Hall');
  });
});

describe.each([
  ['signing out', () => fixture.app.account.signOut()],
  ['the token expired', () => {}],
])('a queued edit after %s', (_name, endSession) => {
  beforeEach(async () => {
    fixture = await startAsMember();
    fixture.api.failRoute(PUT_ROUTE, 'signed_out');
    await fixture.updateSlot({ place: 'Hall' });
    await endSession();
    fixture.api.restoreRoutes();
    fixture.api.requests = [];
    await fixture.signIn(OTHER_SIGN_IN);
  });

  test('is not visible to another account', () => {
    expect(fixture.getSlot().place).toBe('Room 4');
  });

  test('is not sent by another account', () => {
    expect(fixture.getRequests(PUT_ROUTE)).toEqual([]);
  });

  test('is sent when its account signs in again', async () => {
    await fixture.app.account.signOut();
    await fixture.signIn();

    expect(fixture.getServerSlot()).toMatchObject({ place: 'Hall', editedBy: FIXED_USER.id });
  });
});
