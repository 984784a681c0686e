/** Stored households for `openApp`. */
import { buildSampleHousehold } from '../../../dev/sampleHousehold.js';
import { TODAY } from './fixtures.js';

export const PIANO_SLOT = {
  subject: 'Piano',
  kind: 'lesson',
  weekday: 1,
  start: '15:00',
  end: '16:00',
  place: 'Room 4',
  pickupTime: '16:00',
};

export const createSampleHousehold = () => buildSampleHousehold(TODAY, () => crypto.randomUUID());

/** One local timetable, named Mia, with `slots`. */
export function createTimetableHousehold(slots = [PIANO_SLOT]) {
  const timetableId = crypto.randomUUID();
  const updatedAt = '2020-01-01T00:00:00.000Z';
  return {
    timetables: [{ id: timetableId, name: 'Mia', updatedAt }],
    slots: slots.map((slot) => ({ ...slot, timetableId, updatedAt })),
  };
}
