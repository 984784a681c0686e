/** What the app and the server must agree on. */
export * from './errors.js';
export * from './fields.js';
export * from './inviteCode.js';
export * from './limits.js';
export * from './account.js';
export * from './slot.js';
export * from './slotChanges.js';
