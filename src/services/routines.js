/** Editing routines and checking off their days. */
import { checkableDays, withCheck, withWeekdays } from '../rules/routines';
import { Refusal } from '../utils/refusal';

export function createRoutines({ items, time }) {
  return {
    update: (id, { name, weekdays }) =>
      items.revise('routines', id, (routine) => ({ ...withWeekdays(routine, weekdays), name })),

    async setChecked(id, day, checked) {
      if (!checkableDays(time.getState().today).includes(day)) {
        throw new Refusal('routines.dayOutOfReach');
      }
      await items.revise('routines', id, (routine) => withCheck(routine, day, checked));
    },
  };
}
