export const today = {
  title: 'Today',
  add: 'Add',
  addTitle: 'What would you like to add?',
  emptyTitle: 'Nothing due today',
  empty: 'Reminders, D-Days, routines, car services and pickups show here on their day.',
  remaining: '{{count}} of {{total}} left',
  allDone: 'All done',
  nextPickup: 'Next pickup: {{child}} at {{time}}',
  nextPickupBy: 'Next pickup: {{child}} at {{time}}, by {{name}}',
  makeList: 'Make list',
  listCreated: 'The list is saved in Notes.',
};
