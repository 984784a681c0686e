/** One simulation run: an owner shares a timetable, then four devices of three accounts edit it. */
import { signInWithEmailCode } from '../../../support/sharingApp';
import { DAY_MS, PIANO } from '../fixture';
import { startDevice } from './device';
import { createRandom } from './random';
import { createScheduler } from './scheduler';
import { createUserActions } from './userActions';

const USER_NAMES = ['Alex', 'Alex', 'Sam', 'Gran'];
const CLOCK_SKEWS_MS = [DAY_MS, -DAY_MS, 0];
const STEP_DELAYS_MS = [0, 0, 250, 500, 1000, 2000];
const MAX_JOIN_ATTEMPTS = 100;
// Exceeds the sum of the longest request delay, the longest backoff and the heartbeat timeout.
const CONVERGENCE_MS = 110_000;

const UPLOAD_PHASE = {
  stepCount: 6,
  actionWeights: { updateSlot: 5, addSlot: 2, deleteSlot: 1, restartApp: 1 },
};
const EDITING_PHASE = {
  stepCount: 60,
  actionWeights: {
    updateSlot: 12,
    openEditor: 4,
    addSlot: 2,
    deleteSlot: 1,
    retryNotice: 3,
    restartApp: 2,
    toggleNetwork: 3,
    toggleForeground: 1,
  },
};

async function runPhase({ random, scheduler, actions, countEvent }, phase, devices) {
  for (let step = 0; step < phase.stepCount; step += 1) {
    const device = random.pickItem(devices.filter(({ getTimetable }) => getTimetable()));
    const actionName = random.pickWeighted(phase.actionWeights);
    countEvent(`action: ${actionName}`);
    await actions[actionName](device);
    // A zero delay leaves requests in flight, so devices race each other on the server.
    const delayMs = random.pickItem(STEP_DELAYS_MS);
    if (delayMs > 0) await scheduler.advanceTime(delayMs);
  }
}

async function editDuringUpload({ random, scheduler, actions }, owner) {
  owner.network.lostUploadResponseCount = 1 + random.nextInt(3);
  const sharing = owner.app.sharing.shareTimetable(owner.getTimetable().id).catch((error) => {
    if (!error.temporary) throw error;
  });
  await actions.updateSlot(owner);
  expect(owner.app.household().replicas).toMatchObject([{ uploadPending: true }]);
  await scheduler.advanceUntilSettled(sharing);
}

async function joinTimetable({ scheduler }, owner, member) {
  async function attemptJoin() {
    const { code } = await owner.app.sharing.shareTimetable(owner.getTimetable().id);
    await member.app.sharing.acceptInvite(code);
  }

  for (let attempt = 0; attempt < MAX_JOIN_ATTEMPTS; attempt += 1) {
    try {
      return await scheduler.advanceUntilSettled(attemptJoin());
    } catch (error) {
      // A late duplicate of the invite request replaces the code, which gives invite_unknown.
      if (!error.temporary && error.reason !== 'invite_unknown') throw error;
    }
  }
  throw new Error(`acceptInvite did not succeed in ${MAX_JOIN_ATTEMPTS} attempts`);
}

/** Sends no network event: each engine must detect the recovery through its own retries. */
function removeFaults({ network, app }) {
  network.hasFaults = false;
  network.isOffline = false;
  if (!app.device.appState.isActive()) app.device.appState.set(true);
}

/** Reads the database directly, so that a defect in pulling cannot hide a difference. */
async function readServerState(server, timetableId) {
  const { rows } = await server.query(
    `SELECT
      (SELECT json_agg(slot) FROM slots WHERE timetable_id = $1) AS slots,
      (SELECT json_agg(c ORDER BY revision) FROM changes c WHERE timetable_id = $1) AS changes`,
    [timetableId],
  );
  return { serverSlots: rows[0].slots, changeLog: rows[0].changes ?? [] };
}

/** Resolves to the state after convergence. `countEvent(name)` counts each action and request. */
export async function runScenario({ server, seed, countEvent }) {
  const random = createRandom(seed);
  const scheduler = createScheduler();
  const savedEdits = [];
  const context = { random, scheduler, countEvent, actions: createUserActions(random, savedEdits) };
  const devices = await Promise.all(
    USER_NAMES.map((_name, index) =>
      startDevice({
        seed: `${seed}/device${index}`,
        apiUrl: server.url,
        scheduler,
        clockSkewMs: CLOCK_SKEWS_MS[(seed + index) % CLOCK_SKEWS_MS.length],
        countEvent,
      }),
    ),
  );
  const [owner, ownerTablet, ...members] = devices;

  try {
    // Created before sign-in, so these slots have the skewed clock's timestamps.
    const timetableId = await owner.app.timetables.addTimetable('Mia');
    await owner.app.timetables.addSlots(timetableId, { ...PIANO, weekdays: [1, 3, 5] });
    const uploadedSlots = owner.getTimetable().slots;

    for (const [index, device] of devices.entries()) {
      const name = USER_NAMES[index];
      await signInWithEmailCode(device.app, server, { name, email: `${name}.${seed}@example.com` });
      device.network.hasFaults = true;
    }

    await editDuringUpload(context, owner);
    // The restart makes the tablet list the timetables while the owner's upload is still pending.
    await ownerTablet.restartApp();
    await runPhase(context, UPLOAD_PHASE, [owner, ownerTablet]);
    for (const member of members) await joinTimetable(context, owner, member);
    await runPhase(context, EDITING_PHASE, devices);

    devices.forEach(removeFaults);
    await scheduler.advanceTime(CONVERGENCE_MS);
    const statuses = devices.map(({ app }) => app.sync.getState());
    const serverState = await readServerState(server, timetableId);
    return { devices, statuses, savedEdits, uploadedSlots, ...serverState };
  } finally {
    devices.forEach(({ app }) => app.stop());
  }
}
