import { settingsOf } from '../rules/settings';

export function createSettings({ records, clock }) {
  return {
    update: (fields) =>
      records.change((household) => {
        const updatedAt = new Date(clock.now()).toISOString();
        return { put: { settings: [{ ...settingsOf(household), ...fields, updatedAt }] } };
      }),
  };
}
