/** Which routes each role reaches. Before onboarding there is no role. */
const OPEN_TO_ALL = ['+not-found', 'sign-in', 'invite'];
const OPEN_TO_MEMBERS = ['(tabs)', 'timetable', 'settings'];

export function mayOpen(role, routeName) {
  const [area] = routeName.split('/');
  if (OPEN_TO_ALL.includes(area)) return true;
  if (area === 'onboarding') return role === null;
  return role === 'owner' || (role === 'member' && OPEN_TO_MEMBERS.includes(area));
}

export const homeOf = (role) => ({ owner: '/', member: '/timetable' })[role] ?? '/onboarding';
