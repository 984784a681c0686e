/** Subscriptions to the stored records. */
import { useStore } from 'zustand';
import { settingsOf } from '../rules/settings';
import { useServices } from './useServices';

/** The household, or the part that `select` picks. `select` must not build a new object. */
export const useHousehold = (select) => useStore(useServices().records, select);

export const useRecords = (kind) => useHousehold((household) => household[kind]);

export const useSettings = () => useHousehold(settingsOf);

/** Returns the record of `kind` with `id`, or undefined. */
export const useRecord = (kind, id) => useRecords(kind).find((record) => record.id === id);
