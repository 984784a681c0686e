/** A simulated device: the real services with a faulty network, a skewed clock and crashes. */
import { getAccount, getReplicas } from '../../../../src/rules/account';
import { getSyncNotices } from '../../../../src/rules/syncNotices';
import { getTimetables } from '../../../../src/rules/timetables';
import { createMemoryStorage } from '../../../support/memoryStorage';
import { startTestApp } from '../../../support/testDevice';
import { createFaultyNetwork } from './faultyNetwork';
import { createRandom } from './random';

export async function startDevice({ seed, apiUrl, scheduler, clockSkewMs, countEvent }) {
  const random = createRandom(seed);
  const device = {
    app: null,
    network: createFaultyNetwork({ scheduler, random, countEvent }),
    /** The revision of the first snapshot that this device received. */
    initialRevision: null,
    /** The slot as it was when the editor opened, or null if no editor is open. */
    editorSlot: null,

    getUid: () => getAccount(device.app.household()).uid,
    getTimetable: () => getTimetables(device.app.household())[0],
    getNotices: () => getSyncNotices(device.app.household()),

    /** Copies the storage, so that writes by the previous instance are lost as in a crash. */
    async restartApp() {
      const previousApp = device.app;
      previousApp.stop();
      device.editorSlot = null;
      const storage = createMemoryStorage(previousApp.device.storage.texts);
      await startApp({ ...previousApp.device, storage });
    },
  };

  function recordInitialRevision(household) {
    device.initialRevision ??= getReplicas(household)[0]?.snapshot.revision ?? null;
  }

  async function startApp(options) {
    device.app = await startTestApp(options);
    device.app.records.subscribe(recordInitialRevision);
    recordInitialRevision(device.app.household());
  }

  await startApp({
    apiUrl,
    transport: device.network.transport,
    random: random.nextFloat,
    // Timers are virtual, but `now` is real time because the server reads the real clock.
    clock: { now: () => Date.now() + clockSkewMs, zone: () => 'UTC', after: scheduler.setTimer },
  });
  return device;
}
