/** The user's plan, and the paywall in front of the free limit. */
import { hasRoom } from '../rules/plans';
import { Refusal } from '../utils/refusal';

export function createPlan({ records, clock }) {
  return {
    async makeRoom() {
      if (!hasRoom(records.getState(), clock.now())) throw new Refusal('plan.limitReached');
    },
  };
}
