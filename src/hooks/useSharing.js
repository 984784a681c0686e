/** Subscriptions to the account, the sync status and the timetable named by the route. */
import { useLocalSearchParams } from 'expo-router';
import { useStore } from 'zustand';
import { getAccount } from '../rules/account';
import { getTimetable } from '../rules/timetables';
import { useHousehold } from './useHousehold';
import { useServices } from './useServices';

export const useAccount = () => useHousehold(getAccount);

/** Returns `{offline, signInRequired, signInFailure}`. */
export const useSyncStatus = () => useStore(useServices().sync);

/** False without an account, and also after the server has rejected the account's token. */
export function useIsSignedIn() {
  const account = useAccount();
  const { signInRequired } = useSyncStatus();
  return account !== null && !signInRequired;
}

/** Returns the timetable whose id is the route's `id` parameter, or undefined. */
export function useRouteTimetable() {
  const { id } = useLocalSearchParams();
  return useHousehold((household) => getTimetable(household, id));
}
