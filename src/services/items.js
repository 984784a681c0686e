/** Adding, changing and deleting any kind of item. */
import { DEPENDANTS } from '../rules/dependants';
import { countsTowardsLimit } from '../rules/plans';
import { Refusal } from '../utils/refusal';
import { stampOf } from '../utils/stamp';

/** The record with that id. Refuses if it has been deleted meanwhile. */
export function existing(household, kind, id) {
  const record = household[kind].find((other) => other.id === id);
  if (!record) throw new Refusal('validation.deleted');
  return record;
}

function idsToRemove(household, itemKind, id) {
  if (!DEPENDANTS[itemKind]) return { [itemKind]: [id], doneMarks: [id] };
  const { kind, field } = DEPENDANTS[itemKind];
  const ids = household[kind].filter((record) => record[field] === id).map((record) => record.id);
  return { [itemKind]: [id], [kind]: ids, doneMarks: [id, ...ids] };
}

export function createItems({ records, plan, clock, newId }) {
  /** Stores `revised(item)` in the item's place. */
  const revise = (kind, id, revised) =>
    records.change((household) => {
      const item = revised(existing(household, kind, id));
      return { put: { [kind]: [{ ...item, id, updatedAt: stampOf(clock) }] } };
    });

  /** A new record of those fields, not yet stored. */
  function draft(fields) {
    const stamp = stampOf(clock);
    return { ...fields, id: newId(), createdAt: stamp, updatedAt: stamp };
  }

  return {
    draft,
    revise,

    /** The one way to add, so the free limit holds everywhere. Resolves to the new id. */
    async add(kind, fields) {
      const item = draft(fields);
      const store = countsTowardsLimit(kind) ? plan.changeWithRoom : records.change;
      await store(() => ({ put: { [kind]: [item] } }));
      return item.id;
    },

    update: (kind, id, fields) => revise(kind, id, (item) => ({ ...item, ...fields })),

    /** Takes the item's dependants and done marks with it. */
    remove: (kind, id) =>
      records.change((household) => ({ remove: idsToRemove(household, kind, id) })),
  };
}
