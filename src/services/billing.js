/**
 * The interface to an app store's billing. An entry point hands one to `start()` as `billing`.
 * Each call rejects when the store refuses or can't be reached.
 *
 * @typedef {object} Billing
 * @property {() => Promise<Offer>} getOffer
 * @property {() => Promise<?Entitlement>} purchase Null when the user cancels.
 * @property {() => Promise<?Entitlement>} restore Null when the store knows of no purchase.
 * @property {() => Promise<?Entitlement>} getEntitlement Never prompts. Null when the store has
 *   nothing to say, which leaves the stored entitlement; a refund is the plan "free".
 *
 * @typedef {object} Offer
 * @property {string} price As the store words it, such as "€2.99".
 * @property {'month' | 'year'} period
 *
 * @typedef {object} Entitlement
 * @property {'free' | 'plus'} plan
 * @property {?string} expiresAt An ISO instant.
 * @property {'appstore' | 'playstore'} source
 */
export {};
