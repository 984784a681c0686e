import {
  clickButton,
  clickDialogButton,
  fillAndSave,
  fillFields,
  getCard,
  getField,
  getHeading,
  getTab,
  getText,
} from './support/locators.js';
import {
  completeSignIn,
  createUser,
  editPianoSlot,
  expect,
  getPianoBlock,
  setOffline,
  test,
} from './support/sharing.js';

async function openSettingsAsOwner(page) {
  await getTab(page, 'More').click();
  await getCard(page, 'Settings').click();
}

/** Leaves `page`, which has the member role, signed out on Settings with one edit still queued. */
async function signOutWithQueuedEdit(page) {
  await setOffline(page, true);
  await editPianoSlot(page, { 'Pickup time': '16:30' });
  await getTab(page, 'Settings').click();
  await clickButton(page, 'Sign out');
  await expect(page.getByRole('dialog')).toContainText('1 change hasn’t been sent');
  await clickDialogButton(page, 'Sign out');
  await expect(getCard(page, 'Sign in')).toBeVisible();
  await setOffline(page, false);
}

test('signing in from onboarding leads to Today', async ({ openConnectedApp, server }) => {
  const page = await openConnectedApp('/', { household: { settings: [] } });
  await clickButton(page, 'Sign in');
  await completeSignIn(page, server, createUser('Alex'));
  await expect(getHeading(page, 'Today')).toBeVisible();
});

test('a second device gets the account’s timetables at sign-in', async ({
  openConnectedApp,
  server,
  owner,
}) => {
  const page = await openConnectedApp('/sign-in');
  await completeSignIn(page, server, owner.user);
  await getTab(page, 'Timetable').click();
  await expect(getPianoBlock(page)).toBeVisible();
});

test('a wrong sign-in code gets an error under its field', async ({ openConnectedApp }) => {
  const page = await openConnectedApp('/sign-in');
  await fillFields(page, { 'Your name': 'Alex', Email: createUser('Alex').email });
  await clickButton(page, 'Send code');
  await fillFields(page, { Code: '0000 0000' });
  await clickButton(page, 'Sign in');
  await expect(getField(page, 'Code')).toHaveAccessibleDescription(/wrong or has expired/);
});

test('after a failed sign-in, Settings says that the app works locally', async ({
  openConnectedApp,
  server,
}) => {
  const page = await openConnectedApp('/settings');
  await page.route(`${server.url}/**`, (route) => route.abort());
  await getCard(page, 'Sign in').click();
  await fillFields(page, { 'Your name': 'Alex', Email: 'alex@example.com' });
  await clickButton(page, 'Send code');
  await expect(getText(page, 'the server can’t be reached')).toBeVisible();
  await clickButton(page, 'Back');
  await expect(getHeading(page, 'Settings')).toBeVisible();
  await expect(page.getByRole('alert')).toContainText('Everything but sharing still works');
});

test('an edit made with an expired token is sent after signing in again', async ({
  owner,
  member,
  server,
}) => {
  await server.query(
    'UPDATE sessions SET expires_at = now() WHERE user_id = (SELECT id FROM users WHERE email = $1)',
    [member.user.email],
  );
  await editPianoSlot(member.page, { 'Pickup time': '16:30' });
  await clickButton(member.page, 'Sign in');
  await completeSignIn(member.page, server, member.user);
  await expect(getPianoBlock(owner.page)).toContainText('4:30');
});

test('a second account on the device neither sees nor sends the first account’s edit', async ({
  owner,
  member,
  server,
}) => {
  await signOutWithQueuedEdit(member.page);
  await getCard(member.page, 'Sign in').click();
  await completeSignIn(member.page, server, createUser('Jo'));
  await getTab(member.page, 'Timetable').click();
  await expect(getHeading(member.page, 'No timetable yet')).toBeVisible();
  await expect(getPianoBlock(owner.page)).toContainText('4:00');
});

test('an edit queued at sign-out is sent when that account signs in again', async ({
  owner,
  member,
  server,
}) => {
  await signOutWithQueuedEdit(member.page);
  await getCard(member.page, 'Sign in').click();
  await completeSignIn(member.page, server, member.user);
  await expect(getPianoBlock(owner.page)).toContainText('4:30');
});

test('a changed display name reaches the other members', async ({ owner, member }) => {
  await getTab(member.page, 'Settings').click();
  await getCard(member.page, 'Sam').click();
  await fillAndSave(member.page, { 'Your name': 'Dad' });
  await clickButton(owner.page, 'Share');
  await expect(getText(owner.page, /^Dad$/)).toBeVisible();
});

test('deleting the owner’s account removes the timetable for the member only', async ({
  owner,
  member,
}) => {
  await openSettingsAsOwner(owner.page);
  await clickButton(owner.page, 'Delete account');
  await expect(owner.page.getByRole('dialog')).toContainText('Sam will lose Mia’s timetable');
  await clickDialogButton(owner.page, 'Delete account');
  await expect(getPianoBlock(member.page)).toBeHidden();
  await getTab(owner.page, 'Timetable').click();
  await expect(getPianoBlock(owner.page)).toBeVisible();
});

test('"Delete all data" deletes the owner’s timetable on the server', async ({ owner, member }) => {
  await openSettingsAsOwner(owner.page);
  await clickButton(owner.page, 'Delete all data');
  await clickDialogButton(owner.page, 'Delete all data');
  await expect(member.page.getByRole('alert')).toContainText('no longer shared with you');
});

test('"Delete all data" while offline offers to wipe the device only', async ({ member }) => {
  await setOffline(member.page, true);
  await getTab(member.page, 'Settings').click();
  await clickButton(member.page, 'Delete all data');
  await clickDialogButton(member.page, 'Delete all data');
  await clickButton(member.page, 'Wipe this device only');
  await clickDialogButton(member.page, 'Wipe this device only');
  await expect(getHeading(member.page, 'Welcome to Hearthday')).toBeVisible();
});
