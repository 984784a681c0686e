import { Redirect } from 'expo-router';
import { useSettings } from '../../hooks/useHousehold';
import { homeOf, mayOpen } from '../../rules/roles';

/** Wraps every screen, so that a link can't reach what the role's tabs don't. */
export default function RoleGuard({ route, children }) {
  const { role } = useSettings();
  return mayOpen(role, route.name) ? children : <Redirect href={homeOf(role)} />;
}
