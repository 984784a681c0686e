/** The user's plan, and the paywall in front of the free limit. */
import { createStore } from 'zustand/vanilla';
import { hasPlus, hasRoom } from '../rules/plans';
import { Cancelled, Refusal } from '../utils/refusal';

/**
 * Its state is `{paywall}`: null while closed, else why it is open, "limit" or "upgrade".
 * @param {{billing?: import('./billing').Billing}} handed
 */
export function createPlan({ records, clock, appState, billing }) {
  const { setState, ...readable } = createStore(() => ({ paywall: null }));

  const closePaywall = () => setState({ paywall: null });

  const paywallClosed = () =>
    new Promise((resolve) => {
      const stop = readable.subscribe(({ paywall }) => {
        if (paywall) return;
        stop();
        resolve();
      });
    });

  /** Resolves once an item can be added, which may take a purchase; else throws `Cancelled`. */
  async function makeRoom() {
    if (hasRoom(records.getState(), clock.now())) return;
    const closed = paywallClosed();
    setState({ paywall: 'limit' });
    await closed;
    if (!hasRoom(records.getState(), clock.now())) throw new Cancelled();
  }

  /** `records.change` for a change that adds an item. Counts in its turn, so no add slips past. */
  async function changeWithRoom(decide) {
    let fitted = false;
    await records.change((household) => {
      fitted = hasRoom(household, clock.now());
      return fitted ? decide(household) : null;
    });
    if (fitted) return;
    await makeRoom();
    await changeWithRoom(decide);
  }

  async function askStore(call, failure) {
    if (!billing) throw new Refusal('plan.unavailable');
    try {
      return await billing[call]();
    } catch (cause) {
      throw new Refusal(failure, { cause });
    }
  }

  const storing = (entitlement) => entitlement && { put: { entitlements: [entitlement] } };

  async function takePlus(entitlement, failure) {
    await records.change(() => storing(entitlement));
    if (!hasPlus(records.getState(), clock.now())) throw new Refusal(failure);
  }

  /** However it ends, the user is back at what they were doing. */
  async function purchase() {
    try {
      const entitlement = await askStore('purchase', 'plan.purchaseFailed');
      if (!entitlement) throw new Cancelled();
      await takePlus(entitlement, 'plan.purchaseFailed');
    } finally {
      closePaywall();
    }
  }

  async function restore() {
    await takePlus(await askStore('restore', 'plan.storeFailed'), 'plan.nothingToRestore');
    closePaywall();
  }

  /** Follows renewals and refunds. While the store fails, the stored entitlement stands. */
  async function refresh() {
    const { status, entitlements } = records.getState();
    if (!billing || status !== 'ready') return;
    try {
      const entitlement = await billing.getEntitlement();
      // A purchase made while the store was answering is newer than the answer.
      await records.change((now) =>
        now.entitlements === entitlements ? storing(entitlement) : null,
      );
    } catch (error) {
      console.warn('The entitlement could not be refreshed.', error);
    }
  }

  function start() {
    const stops = [
      records.subscribe((now, before) => now.status !== before.status && refresh()),
      appState.watch((active) => active && refresh()),
    ];
    return () => stops.forEach((stop) => stop());
  }

  return {
    ...readable,
    billingAvailable: Boolean(billing),
    openPaywall: () => setState({ paywall: 'upgrade' }),
    closePaywall,
    makeRoom,
    changeWithRoom,
    getOffer: () => askStore('getOffer', 'plan.storeFailed'),
    purchase,
    restore,
    refresh,
    start,
  };
}
