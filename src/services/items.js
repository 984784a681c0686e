/** Adding, changing and deleting any kind of item. */
import { countsTowardsLimit } from '../rules/plans';

export function createItems({ records, plan, clock, newId }) {
  const stamp = () => new Date(clock.now()).toISOString();

  return {
    /** The one way to add, so the free limit holds everywhere. Resolves to the new id. */
    async add(kind, fields) {
      if (countsTowardsLimit(kind)) await plan.makeRoom();
      const item = { ...fields, id: newId(), createdAt: stamp(), updatedAt: stamp() };
      await records.change(() => ({ put: { [kind]: [item] } }));
      return item.id;
    },

    update: (kind, id, fields) =>
      records.change((household) => {
        const item = household[kind].find((record) => record.id === id);
        return { put: { [kind]: [{ ...item, ...fields, id, updatedAt: stamp() }] } };
      }),

    remove: (kind, id) => records.change(() => ({ remove: { [kind]: [id], doneMarks: [id] } })),
  };
}
