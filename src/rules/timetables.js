import { memoizeLast } from '../utils/memoize';

const withSlots = memoizeLast((timetables, slots) =>
  timetables.map(({ id, name }) => ({
    id,
    name,
    shared: false,
    owned: true,
    slots: slots.filter((slot) => slot.timetableId === id),
  })),
);

/** The timetables that this device shows, each with its slots. */
export const timetablesOf = (household) => withSlots(household.timetables, household.slots);
