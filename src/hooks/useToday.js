/** Subscriptions to the one clock. */
import { useStore } from 'zustand';
import { useServices } from './useServices';

const useClock = (field) => useStore(useServices().time, (now) => now[field]);

export const useToday = () => useClock('today');

/** The present `HH:mm`. Renders again each minute. */
export const useTimeOfDay = () => useClock('time');

export const useZone = () => useClock('zone');
