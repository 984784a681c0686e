import { getNotificationTexts } from './support/browserState.js';
import {
  clickButton,
  clickDialogButton,
  fillFields,
  getHeading,
  getText,
} from './support/locators.js';
import { editPianoSlot, expect, getPianoBlock, setOffline, test } from './support/sharing.js';

const MAX_SYNC_DELAY_MS = 5000;

/** Both edit the pickup time offline. Sam edits later and reconnects first, so Alex's edit loses. */
async function createPickupConflict({ owner, member }) {
  await setOffline(owner.page, true);
  await setOffline(member.page, true);
  await editPianoSlot(owner.page, { 'Pickup time': '16:15' });
  await editPianoSlot(member.page, { 'Pickup time': '16:45' });
  await setOffline(member.page, false);
  await expect(getPianoBlock(member.page)).not.toHaveAccessibleName(/Waiting to send/);
  await setOffline(owner.page, false);
}

test('Acceptance 8: a member’s pickup change reaches the owner within 5 s, with a push', async ({
  owner,
  member,
}) => {
  await editPianoSlot(member.page, { 'Pickup time': '16:30' });
  await expect(getPianoBlock(owner.page)).toContainText('4:30', { timeout: MAX_SYNC_DELAY_MS });
  await expect
    .poll(() => getNotificationTexts(owner.page))
    .toEqual([expect.stringMatching(/Sam changed Piano on Monday: pickup 4:00\sPM → 4:30\sPM/)]);
});

test('Acceptance 9: an offline edit shows the badge, and syncs on reconnect', async ({
  owner,
  member,
}) => {
  await setOffline(member.page, true);
  await editPianoSlot(member.page, { 'Pickup time': '16:30' });
  await expect(getText(member.page, 'Offline · 1 change waiting')).toBeVisible();

  await setOffline(member.page, false);
  await expect(getPianoBlock(owner.page)).toContainText('4:30');
  await expect(getText(member.page, 'Offline')).toBeHidden();
});

test('a queued edit survives a reload while the server is unreachable', async ({
  owner,
  member,
  server,
}) => {
  await member.page.route(`${server.url}/**`, (route) => route.abort());
  await editPianoSlot(member.page, { 'Pickup time': '16:30' });
  await member.page.reload();
  await expect(getPianoBlock(member.page)).toHaveAccessibleName(/4:30.*Waiting to send/);

  await member.page.unrouteAll();
  await expect(getPianoBlock(owner.page)).toContainText('4:30', { timeout: 40_000 });
});

test('with the WebSocket blocked, a change arrives by polling', async ({ owner, member }) => {
  await member.page.routeWebSocket(/./, (socket) => socket.close());
  await member.page.reload();
  await expect(getPianoBlock(member.page)).toContainText('4:00');
  await editPianoSlot(owner.page, { 'Pickup time': '16:30' });
  await expect(getPianoBlock(member.page)).toContainText('4:30');
});

test('the loser of a conflict is shown both values', async ({ owner, member }) => {
  await createPickupConflict({ owner, member });
  await expect(owner.page.getByRole('alert')).toContainText(
    /Sam changed it.*Now: pickup 4:45.*Yours: pickup 4:15/s,
  );
});

test('"Use mine" applies the losing edit for every member', async ({ owner, member }) => {
  await createPickupConflict({ owner, member });
  await clickButton(owner.page, 'Use mine');
  await expect(getPianoBlock(member.page)).toContainText('4:15');
});

test('a change that arrives while the editor is open survives saving another field', async ({
  owner,
  member,
}) => {
  await getPianoBlock(owner.page).click();
  await fillFields(owner.page, { Place: 'Hall' });
  await editPianoSlot(member.page, { 'Pickup time': '16:30' });
  await expect(owner.page.getByRole('alert')).toContainText('Sam changed Piano on Monday');
  await clickButton(owner.page, 'Save');
  await expect(getPianoBlock(member.page)).toHaveAccessibleName(/Hall, Pickup 4:30/);
});

test('"Put back" in Recent changes restores a deleted slot', async ({ owner, member }) => {
  await getPianoBlock(member.page).click();
  await clickButton(member.page, 'Delete');
  await clickDialogButton(member.page, 'Delete');
  await expect(getPianoBlock(owner.page)).toBeHidden();

  await clickButton(owner.page, 'Timetable options');
  await clickDialogButton(owner.page, 'Recent changes');
  await clickButton(owner.page, 'Put back');
  await expect(getPianoBlock(member.page)).toBeVisible();
});

test('several change notices can be marked as seen together', async ({ owner, member }) => {
  await editPianoSlot(member.page, { 'Pickup time': '16:30' });
  await editPianoSlot(member.page, { Place: 'Hall' });
  await clickButton(owner.page, 'Show all 2 notices');
  await clickButton(owner.page, 'Mark changes as seen');
  await expect(getHeading(owner.page, 'You’re up to date')).toBeVisible();
});

test('a member removed with an edit queued is told which edit was not sent', async ({
  owner,
  member,
}) => {
  await setOffline(member.page, true);
  await editPianoSlot(member.page, { 'Pickup time': '16:30' });
  await clickButton(owner.page, 'Share');
  await clickButton(owner.page, 'Remove');
  await clickDialogButton(owner.page, 'Remove');
  await expect(getHeading(owner.page, 'Members (1 of 4)')).toBeVisible();

  await setOffline(member.page, false);
  await expect(member.page.getByRole('alert')).toContainText(
    /no longer shared with you.*Piano on Monday: pickup 4:30/s,
  );
  await expect(getPianoBlock(member.page)).toBeHidden();
});
