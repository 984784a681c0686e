/** Checks the sync invariants after each seeded run. See docs/sharing.md for the variables. */
import { changedFields } from '@hearthday/protocol';
import { MAX_CHANGE_NOTICES } from '../../../../src/rules/replicas';
import { startSharingServer } from '../../../support/sharingServer';
import { runScenario } from './scenario';
import { isNoticeForEdit, matchesSavedEdit } from './userActions';

const SEED_COUNT = Number(process.env.SIMULATION_SEEDS ?? 5);
const FIRST_SEED = Number(process.env.SIMULATION_FIRST_SEED ?? 1);
const SEEDS = Array.from({ length: SEED_COUNT }, (_value, index) => FIRST_SEED + index);
const HOUR_MS = 3600 * 1000;

jest.setTimeout(120_000);

const eventCounts = {};
let server;

function countEvent(name, count = 1) {
  eventCounts[name] = (eventCounts[name] ?? 0) + count;
}

const sortById = (slots) => slots.toSorted((a, b) => a.id.localeCompare(b.id));

// `deleted` always counts as written, because deleting a deleted slot is logged as a no-op change.
const isChangeForEdit = ({ before, after }, savedEdit) =>
  after.editedBy === savedEdit.device.getUid() &&
  matchesSavedEdit(savedEdit, after, [...changedFields(before, after), 'deleted']);

beforeAll(async () => {
  server = await startSharingServer({ unlimited: true });
});

afterAll(async () => {
  await server?.stop();
  if (process.env.SIMULATION_SEEDS) console.info(eventCounts);
});

describe.each(SEEDS)('seed %i', (seed) => {
  let result;

  beforeAll(async () => {
    result = await runScenario({ server, seed, countEvent });
    countEvent('edits saved', result.savedEdits.length);
    countEvent('edits applied', result.changeLog.length);
  });

  // Releases the devices, which would otherwise accumulate over a long run.
  afterAll(() => {
    result = null;
  });

  test('every device has the same slots as the server', () => {
    const expectedSlots = sortById(result.serverSlots.filter(({ deleted }) => !deleted));
    for (const device of result.devices) {
      expect(sortById(device.getTimetable().slots)).toEqual(expectedSlots);
    }
  });

  test('every queue is empty', () => {
    for (const device of result.devices) {
      expect(device.getTimetable()).toMatchObject({ shared: true, pendingCount: 0 });
    }
  });

  test('every device is online and signed in', () => {
    for (const status of result.statuses) {
      expect(status).toMatchObject({ offline: false, signInRequired: false });
    }
  });

  test('each edit is either applied exactly once or reported to its author', () => {
    expect.hasAssertions();
    for (const edit of result.savedEdits) {
      const changes = result.changeLog.filter((change) => isChangeForEdit(change, edit));
      const notices = edit.device.getNotices().filter((notice) => isNoticeForEdit(notice, edit));
      const outcomeCount = changes.length + notices.length;
      expect({ ...edit.values, outcomeCount }).toEqual({ ...edit.values, outcomeCount: 1 });
    }
  });

  test('each logged change comes from a saved edit', () => {
    const unmatchedChanges = result.changeLog.filter(
      (change) => !result.savedEdits.some((edit) => isChangeForEdit(change, edit)),
    );
    expect(unmatchedChanges).toEqual([]);
  });

  test('no edit changes a field that its author did not edit', () => {
    const unexpectedFields = result.savedEdits.flatMap((edit) => {
      const editedFields = [...Object.keys(edit.values), ...(edit.restoresSlot ? ['deleted'] : [])];
      return result.changeLog
        .filter((change) => isChangeForEdit(change, edit))
        .flatMap(({ before, after }) => changedFields(before, after))
        .filter((field) => !editedFields.includes(field));
    });
    expect(unexpectedFields).toEqual([]);
  });

  test('the upload stores each slot as it was when sharing began', () => {
    for (const slot of result.uploadedSlots) {
      const firstChange = result.changeLog.find(({ after }) => after.id === slot.id);
      const initialSlot =
        firstChange?.before ?? result.serverSlots.find(({ id }) => id === slot.id);
      expect(changedFields(initialSlot, slot)).toEqual([]);
    }
  });

  test('every device has one notice for each change by another account', () => {
    for (const device of result.devices) {
      const expectedRevisions = result.changeLog
        .filter(({ after }) => after.editedBy !== device.getUid())
        .filter(({ before, after }) => changedFields(before, after).length > 0)
        .map(({ revision }) => revision)
        .filter((revision) => revision > device.initialRevision)
        .slice(-MAX_CHANGE_NOTICES);
      const notices = device.getNotices().filter(({ type }) => type === 'changed');
      expect(notices.map(({ change }) => change.revision).reverse()).toEqual(expectedRevisions);
    }
  });

  test('no applied edit has a skewed timestamp', () => {
    const skewedChanges = result.changeLog.filter(
      ({ at, after }) => Math.abs(Date.parse(at) - Date.parse(after.updatedAt)) > HOUR_MS,
    );
    expect(skewedChanges).toEqual([]);
  });
});
