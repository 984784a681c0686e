const SINGLETON_KINDS = ['settings', 'entitlements'];

function buildStorageItem(kind, fields) {
  const defaultId = SINGLETON_KINDS.includes(kind) ? 'current' : crypto.randomUUID();
  const record = { id: defaultId, ...fields };
  return { name: `hearthday:${kind}:${record.id}`, value: JSON.stringify({ version: 1, record }) };
}

/**
 * Builds a Playwright `storageState` for `origin` from `household` (an array of records per kind),
 * in storage format version 1. `settings` defaults to an owner who has completed onboarding.
 */
export function buildStorageState(origin, household) {
  const recordsByKind = Object.entries({ settings: [{ role: 'owner' }], ...household });
  const localStorage = recordsByKind.flatMap(([kind, records]) =>
    records.map((fields) => buildStorageItem(kind, fields)),
  );
  return { cookies: [], origins: [{ origin, localStorage }] };
}
