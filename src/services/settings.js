import { settingsOf } from '../rules/settings';
import { stampOf } from '../utils/stamp';

export function createSettings({ records, clock }) {
  return {
    update: (fields) =>
      records.change((household) => ({
        put: { settings: [{ ...settingsOf(household), ...fields, updatedAt: stampOf(clock) }] },
      })),
  };
}
