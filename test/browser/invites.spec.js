import {
  clickButton,
  clickDialogButton,
  getButton,
  getField,
  getHeading,
} from './support/locators.js';
import {
  completeSignIn,
  createUser,
  expect,
  getInviteCode,
  getPianoBlock,
  setOffline,
  test,
} from './support/sharing.js';

/** Opens an invite link for `code` as a new user with the owner role, and tries to join. */
async function joinByLink({ openConnectedApp, server }, code) {
  const page = await openConnectedApp(`/invite/accept?code=${code}`);
  await clickButton(page, 'Join');
  await completeSignIn(page, server, createUser('Jo'));
  return page;
}

test('an invite link keeps its code through sign-in and opens the timetable', async ({
  openConnectedApp,
  server,
  owner,
}) => {
  const page = await joinByLink({ openConnectedApp, server }, owner.inviteCode.toLowerCase());
  await expect(getPianoBlock(page)).toBeVisible();
});

test('an unknown code is rejected', async ({ openConnectedApp, server }) => {
  const page = await joinByLink({ openConnectedApp, server }, 'AAAA-AAAA');
  await expect(page.getByRole('alert')).toContainText('No invite has this code');
});

test('a used code is rejected', async ({ openConnectedApp, server, owner, member }) => {
  await expect(getPianoBlock(member.page)).toBeVisible();
  const page = await joinByLink({ openConnectedApp, server }, owner.inviteCode);
  await expect(page.getByRole('alert')).toContainText('already used this code');
});

test('an expired code is rejected', async ({ openConnectedApp, server, owner }) => {
  await server.query('UPDATE invites SET expires_at = now() WHERE code = $1', [
    owner.inviteCode.replace('-', ''),
  ]);
  const page = await joinByLink({ openConnectedApp, server }, owner.inviteCode);
  await expect(page.getByRole('alert')).toContainText('This code has expired');
});

test('a malformed code is rejected before sign-in', async ({ openConnectedApp }) => {
  const page = await openConnectedApp('/invite/accept?code=ABC');
  await clickButton(page, 'Join');
  await expect(page.getByRole('alert')).toContainText('eight letters and digits');
});

test('Copy puts the code on the clipboard', async ({ owner }) => {
  await owner.page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await clickButton(owner.page, 'Copy');
  await expect
    .poll(() => owner.page.evaluate(() => navigator.clipboard.readText()))
    .toBe(owner.inviteCode);
});

test('"New code" replaces the code', async ({ owner }) => {
  await clickButton(owner.page, 'New code');
  await expect(getInviteCode(owner.page)).not.toHaveText(owner.inviteCode);
});

test('Revoke removes the code', async ({ owner }) => {
  await clickButton(owner.page, 'Revoke');
  await expect(getButton(owner.page, 'Create an invite code')).toBeVisible();
});

test('inviting while offline says that it needs a connection', async ({ owner }) => {
  await setOffline(owner.page, true);
  await clickButton(owner.page, 'New code');
  await expect(owner.page.getByRole('alert')).toContainText('This needs a connection');
});

test('a member can leave', async ({ member }) => {
  await clickButton(member.page, 'Share');
  await clickButton(member.page, 'Leave');
  await clickDialogButton(member.page, 'Leave');
  await expect(getHeading(member.page, 'No timetable yet')).toBeVisible();
});

test('members’ names are suggested for the pickup', async ({ member }) => {
  await getPianoBlock(member.page).click();
  await clickButton(member.page, 'Alex');
  await expect(getField(member.page, 'Picked up by')).toHaveValue('Alex');
});
