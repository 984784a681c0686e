/** The sharing screens against the in-memory API. */
import { formatInviteCode } from '@hearthday/protocol';
import { act, screen } from 'expo-router/testing-library';
import { Share } from 'react-native';
import { FIXED_TOKEN } from '../../dev/standIns/fixedUser';
import { device } from '../../src/device';
import { t } from '../../src/i18n';
import { buildInviteLink } from '../../src/rules/invites';
import { FIXED_SIGN_IN, INVITE_CODE, createMemoryApi } from '../support/memoryApi';
import { startPhoneApp } from '../support/phone/app';
import { setAppState, setConnected } from '../support/phone/nativeModules';
import { pickTime } from '../support/phone/picker';
import {
  enterText,
  flushUpdates,
  getCurrentPathname,
  pressButton,
  renderDeepLink,
  renderRoute,
} from '../support/phone/screens';

const SLOT = {
  subject: 'Piano',
  kind: 'lesson',
  start: '16:00',
  end: '17:00',
  pickupTime: '17:05',
};

let api;

beforeEach(() => {
  api = createMemoryApi();
});

const startConnectedApp = (options) =>
  startPhoneApp({ apiUrl: api.apiUrl, transport: api.transport, ...options });

async function submitSignInForms({ name, email, code } = FIXED_SIGN_IN) {
  enterText('Your name', name);
  enterText('Email', email);
  await pressButton('Send code');
  enterText('Code', code);
  await pressButton('Sign in');
}

/** Resolves to a signed-in owner's services and the ids of a local timetable and its one slot. */
async function startOwnerWithTimetable() {
  const app = await startConnectedApp();
  await app.account.signIn(FIXED_SIGN_IN);
  const timetableId = await app.timetables.addTimetable('Mia');
  const [slotId] = await app.timetables.addSlots(timetableId, { ...SLOT, weekdays: [1] });
  return { app, timetableId, slotId };
}

describe('signing in from Settings', () => {
  beforeEach(async () => {
    await renderRoute(await startConnectedApp(), '/settings');
    await pressButton('Sign in');
  });

  test('shows the account', async () => {
    await submitSignInForms();
    expect(getCurrentPathname()).toBe('/settings');
    expect(screen.getByText(FIXED_SIGN_IN.email)).toBeVisible();
  });

  test('writes the token to the secure store', async () => {
    await submitSignInForms();
    expect(await device.tokenStore.read()).toContain(FIXED_TOKEN);
  });

  test('with a wrong code shows an error and stores no token', async () => {
    await submitSignInForms({ ...FIXED_SIGN_IN, code: '00000000' });
    expect(screen.getByText(t('sync.refusals.code_rejected'))).toBeVisible();
    expect(await device.tokenStore.read()).toBeNull();
  });
});

describe('Share', () => {
  let expectedCode;

  beforeEach(async () => {
    const { app, timetableId } = await startOwnerWithTimetable();
    await renderRoute(app, '/timetable');
    await pressButton('Share');
    expectedCode = formatInviteCode(api.timetables.get(timetableId).inviteCode);
  });

  test('shows the invite code that the server created', () => {
    expect(screen.getByText(expectedCode)).toBeVisible();
  });

  test('passes a link with the code to the share sheet', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    await pressButton('Send invite');
    expect(share.mock.lastCall[0].message).toContain(
      `hearthday://invite/accept?code=${expectedCode}`,
    );
  });
});

describe('on a fresh install, an invite opens its timetable after sign-in', () => {
  let app;

  beforeEach(async () => {
    api.createOtherUsersTimetable({ name: 'Mia', slots: [{ ...SLOT, weekday: 1 }] });
    app = await startConnectedApp({ role: null });
  });

  async function joinAndExpectTimetable() {
    await pressButton('Join');
    await submitSignInForms();
    expect(getCurrentPathname()).toBe('/timetable');
    expect(screen.getByRole('button', { name: /Piano/ })).toBeVisible();
  }

  test('when the code is typed', async () => {
    await renderRoute(app, '/');
    await pressButton('I have an invite');
    enterText('Invite code', INVITE_CODE);
    await joinAndExpectTimetable();
  });

  test('when the link launches the app', async () => {
    await renderDeepLink(app, buildInviteLink(INVITE_CODE));
    await joinAndExpectTimetable();
  });
});

describe('a shared timetable', () => {
  let owner;

  const changePickupAsOtherUser = (pickupTime) =>
    act(async () => api.editAsOtherUser(owner.timetableId, { id: owner.slotId, pickupTime }));

  async function changePickupOffline(pickupTime) {
    api.isOffline = true;
    await pressButton(/Piano/);
    await pickTime('Pickup time', pickupTime);
    await pressButton('Save');
  }

  beforeEach(async () => {
    owner = await startOwnerWithTimetable();
    await owner.app.sharing.shareTimetable(owner.timetableId);
    await renderRoute(owner.app, '/timetable');
  });

  test('shows a notice for another member’s change', async () => {
    await changePickupAsOtherUser('17:30');
    await flushUpdates();
    expect(screen.getByText(/Sam.*Piano.*17:05.*17:30/s)).toBeVisible();
  });

  test('closes its socket in the background', async () => {
    expect(api.sockets.size).toBe(1);
    await act(async () => setAppState('background'));
    expect(api.sockets.size).toBe(0);
  });

  test('pulls missed changes on returning to the foreground', async () => {
    await act(async () => setAppState('background'));
    await changePickupAsOtherUser('17:30');
    await act(async () => setAppState('active'));
    await flushUpdates();
    expect(screen.getByRole('button', { name: /Piano.*17:30/ })).toBeVisible();
  });

  test('shows the offline badge with the number of queued edits', async () => {
    await changePickupOffline('17:45');
    expect(screen.getByText('Offline · 1 change waiting')).toBeVisible();
  });

  test('uploads a queued edit as soon as NetInfo reports a connection', async () => {
    await changePickupOffline('17:45');
    api.isOffline = false;
    await act(async () => setConnected(true));
    await flushUpdates(0);

    expect(api.timetables.get(owner.timetableId).slots).toMatchObject([{ pickupTime: '17:45' }]);
    expect(screen.queryByText(/Offline/)).toBeNull();
  });
});
