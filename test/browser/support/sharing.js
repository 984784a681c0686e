/** Fixtures and user flows for tests against the real server and PostgreSQL. */
import { startSharingServer } from '../../support/sharingServer.js';
import { test as appTest, expect } from './fixtures.js';
import { createTimetableHousehold } from './households.js';
import { clickButton, fillAndSave, fillFields, getCard, getHeading, getText } from './locators.js';

export const createUser = (name) => ({ name, email: `${crypto.randomUUID()}@example.com` });

export const getInviteCode = (page) => getText(page, /^[A-Z\d]{4}-[A-Z\d]{4}$/);

export const getPianoBlock = (page) => getCard(page, 'Piano,');

export const setOffline = (page, isOffline) => page.context().setOffline(isOffline);

/** Completes the sign-in form that `page` is showing, with the code that `server` mails. */
export async function completeSignIn(page, server, { name, email }) {
  await fillFields(page, { 'Your name': name, Email: email });
  await clickButton(page, 'Send code');
  await expect(getHeading(page, 'Check your email')).toBeVisible();
  await fillFields(page, { Code: await server.codeFor(email) });
  await clickButton(page, 'Sign in');
}

export async function editPianoSlot(page, valuesByLabel) {
  await getPianoBlock(page).click();
  await fillAndSave(page, valuesByLabel);
  await expect(getHeading(page, 'Timetable')).toBeVisible();
}

export const test = appTest.extend({
  server: [
    async ({}, provideFixture) => {
      const server = await startSharingServer({ unlimited: true });
      await provideFixture(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],

  /** `openApp` with the server's address and the system clock. */
  openConnectedApp: async ({ openApp, server }, provideFixture) => {
    await provideFixture((path, options) =>
      openApp(path, { startTime: null, overrides: { apiUrl: server.url }, ...options }),
    );
  },

  /** Alex has shared Mia's timetable and is on the Invite screen. */
  owner: async ({ openConnectedApp, server }, provideFixture) => {
    const user = createUser('Alex');
    const page = await openConnectedApp('/timetable', { household: createTimetableHousehold() });
    await clickButton(page, 'Share');
    await completeSignIn(page, server, user);
    await provideFixture({ page, user, inviteCode: await getInviteCode(page).textContent() });
  },

  /** Sam has joined Alex's timetable from a fresh install. Both are on the Timetable tab. */
  member: async ({ openConnectedApp, server, owner }, provideFixture) => {
    const user = createUser('Sam');
    const page = await openConnectedApp('/', { household: { settings: [] } });
    await clickButton(page, 'I have an invite');
    await fillFields(page, { 'Invite code': owner.inviteCode });
    await clickButton(page, 'Join');
    await completeSignIn(page, server, user);
    await expect(getPianoBlock(page)).toBeVisible();
    await clickButton(owner.page, 'Back');
    await provideFixture({ page, user });
  },
});

export { expect };
