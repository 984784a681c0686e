/** A `Billing` whose store charges nothing: a purchase grants a year of Plus. */
const YEAR_MS = 365 * 86_400_000;

export function createBillingStandIn({ now } = Date) {
  let bought = null;

  return {
    getOffer: async () => ({ price: '$19.99', period: 'year' }),
    async purchase() {
      const expiresAt = new Date(now() + YEAR_MS).toISOString();
      bought = { plan: 'plus', expiresAt, source: 'playstore' };
      return bought;
    },
    restore: async () => bought,
    getEntitlement: async () => bought,
  };
}
