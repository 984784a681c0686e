/**
 * Random user actions. Each saved edit is logged as `{device, slotId, values}`. Its values are
 * unique, so it can be found in the server's change log without relying on the engine's edit ids.
 */
import { PIANO } from '../fixture';
import { REJECTED_PLACE_PREFIX } from './faultyNetwork';

const formatMinutes = (minutes) => new Date(minutes * 60_000).toISOString().slice(11, 16);

const VALUE_GENERATORS = [
  (index) => ({ pickupTime: formatMinutes(1000 + index) }),
  (index) => ({ pickupTime: formatMinutes(1000 + index), pickupBy: `Gran ${index}` }),
  (index) => ({ place: `Hall ${index}` }),
  (index) => ({ place: `${index % 3 === 0 ? REJECTED_PLACE_PREFIX : 'Gym'} ${index}` }),
  (index) => ({ subject: `Subject ${index}` }),
  (index) => ({ start: formatMinutes(300 + index), end: formatMinutes(345 + index) }),
];

/** True if `writtenFields` of `slot` contain all the values of `savedEdit`. */
export const matchesSavedEdit = (savedEdit, slot, writtenFields) =>
  slot.id === savedEdit.slotId &&
  Object.entries(savedEdit.values).every(
    ([field, value]) => writtenFields.includes(field) && slot[field] === value,
  );

export const isNoticeForEdit = ({ edit }, savedEdit) =>
  Boolean(edit) && matchesSavedEdit(savedEdit, edit.slot, edit.changed);

/** Returns the actions by name. Each takes a device and appends its edit to `savedEdits`. */
export function createUserActions(random, savedEdits) {
  const pickSlot = (device) => random.pickItem(device.getTimetable().slots);

  return {
    async addSlot(device) {
      const weekday = 1 + random.nextInt(7);
      const values = { ...PIANO, subject: `Club ${savedEdits.length}`, weekday };
      const [slotId] = await device.app.timetables.addSlots(device.getTimetable().id, {
        ...values,
        weekdays: [weekday],
      });
      savedEdits.push({ device, slotId, values: { ...values, pickupBy: null, deleted: false } });
    },

    openEditor(device) {
      device.editorSlot = pickSlot(device);
    },

    async updateSlot(device) {
      const originalSlot = device.editorSlot ?? pickSlot(device);
      if (!originalSlot) return;
      const generateValues = random.pickItem(VALUE_GENERATORS);
      const values = generateValues(savedEdits.length);
      device.editorSlot = null;
      await device.app.timetables.updateSlot(originalSlot, { ...originalSlot, ...values });
      savedEdits.push({ device, slotId: originalSlot.id, values });
    },

    async deleteSlot(device) {
      const slot = pickSlot(device);
      if (!slot) return;
      // Two deletions of one slot by one account would be indistinguishable in the change log.
      const isRepeated = savedEdits.some(
        (edit) =>
          edit.values.deleted &&
          edit.slotId === slot.id &&
          edit.device.getUid() === device.getUid(),
      );
      if (isRepeated) return;
      await device.app.timetables.deleteSlot(slot);
      savedEdits.push({ device, slotId: slot.id, values: { deleted: true } });
    },

    async retryNotice(device) {
      const notice = random.pickItem(device.getNotices().filter(({ edit }) => edit));
      const savedEdit =
        notice &&
        savedEdits.find((edit) => edit.device === device && isNoticeForEdit(notice, edit));
      if (!savedEdit) return;
      const isSlotVisible = device.getTimetable().slots.some(({ id }) => id === savedEdit.slotId);
      if (!isSlotVisible) savedEdit.restoresSlot = true;
      await device.app.sharing.retryNotice(notice);
    },

    restartApp: (device) => device.restartApp(),

    toggleNetwork({ network, app }) {
      network.isOffline = !network.isOffline;
      app.device.network.set(!network.isOffline);
    },

    toggleForeground({ app }) {
      app.device.appState.set(!app.device.appState.isActive());
    },
  };
}
