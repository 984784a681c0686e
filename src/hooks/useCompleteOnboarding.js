import { useSettings } from './useHousehold';
import { useServices } from './useServices';

/** Returns `completeOnboarding(role)`, which does nothing if the user already has a role. */
export function useCompleteOnboarding() {
  const { settings, notifications, notices } = useServices();
  const hasRole = useSettings().role !== null;

  return async function completeOnboarding(role) {
    if (hasRole) return;
    // Not awaited: a browser's permission prompt may never be answered.
    notifications.requestPermission().catch(notices.report);
    await settings.update({ role });
  };
}
