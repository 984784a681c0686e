/** Which occurrences are checked off. A mark belongs to an item and an occurrence's date. */
import { memoizeLast } from '../utils/memoize';

// Only an item's latest occurrence shows. The spare marks cover travel west and an edited date.
const MARKS_KEPT = 7;

const byItem = memoizeLast((doneMarks) => new Map(doneMarks.map(({ id, marks }) => [id, marks])));

/** The mark, `{date, at}`, of that occurrence of the item, if it is done. */
export const markOf = (household, id, date) =>
  byItem(household.doneMarks)
    .get(id)
    ?.find((mark) => mark.date === date);

/** The item's record of marks once that occurrence is checked or unchecked at the instant `at`. */
export function marksAfter(household, { id, date }, done, at) {
  const others = (byItem(household.doneMarks).get(id) ?? []).filter((mark) => mark.date !== date);
  const marks = done ? [...others, { date, at }] : others;
  return { id, marks: marks.slice(-MARKS_KEPT), updatedAt: at };
}
