/** The sync services against the real server, over HTTP and WebSocket. */
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { createPushStandIn } from '../../../dev/standIns/push';
import { clock } from '../../../src/device/clock';
import { formatSyncNotice } from '../../../src/i18n/syncNotices';
import { getAccount } from '../../../src/rules/account';
import { getSyncNotices } from '../../../src/rules/syncNotices';
import { getTimetables } from '../../../src/rules/timetables';
import { nodeTransport, signInWithEmailCode } from '../../support/sharingApp';
import { startSharingServer } from '../../support/sharingServer';
import { createTestDevice, startTestApp } from '../../support/testDevice';

const WAIT_TIMEOUT_MS = 20_000;
const PIANO = { subject: 'Piano', kind: 'lesson', weekdays: [2], start: '15:00', end: '16:00' };

jest.setTimeout(60_000);

let server;
let owner;
let member;
let timetableId;

async function waitUntil(predicate) {
  const deadline = Date.now() + WAIT_TIMEOUT_MS;
  while (!predicate()) {
    if (Date.now() > deadline) throw new Error(`waitUntil timed out: ${predicate}`);
    await sleep(10);
  }
}

async function startSignedInApp(name) {
  const device = createTestDevice({ apiUrl: server.url, transport: nodeTransport, clock });
  let isPushReady = false;
  const openSocket = (url) =>
    nodeTransport.openSocket(url).once('message', () => {
      isPushReady = true;
    });
  const push = createPushStandIn({ ...device, transport: { openSocket } });
  const app = await startTestApp({ ...device, push });
  await signInWithEmailCode(app, server, { email: `${randomUUID()}@example.com`, name });
  await waitUntil(() => isPushReady);
  return app;
}

const getFirstTimetable = (app) => getTimetables(app.household())[0];
const getFirstSlot = (app) => getFirstTimetable(app).slots[0];
const getNotices = (app) => getSyncNotices(app.household());

beforeAll(async () => {
  server = await startSharingServer();
});
afterAll(() => server?.stop());

beforeEach(async () => {
  owner = await startSignedInApp('Alex');
  member = await startSignedInApp('Sam');
  timetableId = await owner.timetables.addTimetable('Mia');
  await owner.timetables.addSlots(timetableId, PIANO);
  const { code } = await owner.sharing.shareTimetable(timetableId);
  await member.sharing.acceptInvite(code);
});
afterEach(() => {
  owner.stop();
  member.stop();
});

test('an edit reaches the other member', async () => {
  await owner.timetables.updateSlot(getFirstSlot(owner), { place: 'Room 4' });
  await waitUntil(() => getNotices(member).length > 0);

  expect(getFirstSlot(member).place).toBe('Room 4');
});

test('the push stand-in shows the text of the in-app notice as a notification', async () => {
  const { shown } = member.device.notifier;

  await owner.timetables.updateSlot(getFirstSlot(owner), { place: 'Room 4' });
  await waitUntil(() => shown.length > 0 && getNotices(member).length > 0);

  const { title, message } = formatSyncNotice(getNotices(member)[0]);
  expect(shown).toEqual([{ title, body: message, url: `/timetable?id=${timetableId}` }]);
});

test('a member can revert a deletion from the change log', async () => {
  await owner.timetables.deleteSlot(getFirstSlot(owner));
  await waitUntil(() => !getFirstSlot(member));

  const [change] = await member.sharing.fetchRecentChanges(timetableId);
  await member.timetables.revertChange(change);
  await waitUntil(() => getNotices(owner).length > 0);

  expect(getFirstSlot(owner).subject).toBe('Piano');
});

test('a removed member loses the timetable', async () => {
  await owner.sharing.removeMember(timetableId, getAccount(member.household()).uid);
  await waitUntil(() => getNotices(member).length > 0);

  expect(getTimetables(member.household())).toEqual([]);
});

test('deleteAccount removes an owned timetable from its members', async () => {
  await owner.account.deleteAccount();
  await waitUntil(() => getNotices(member).length > 0);

  expect(getTimetables(member.household())).toEqual([]);
});

test('eraseCloudData removes the user from a joined timetable', async () => {
  await waitUntil(() => getFirstTimetable(owner).members.length === 2);

  await member.account.eraseCloudData();
  await waitUntil(() => getFirstTimetable(owner).members.length === 1);

  expect(getFirstTimetable(owner).members[0].name).toBe('Alex');
});
