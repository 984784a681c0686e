export const routines = {
  title: 'Routines',
  add: 'Add routine',
  new: 'New routine',
  edit: 'Edit routine',
  emptyTitle: 'No routines yet',
  empty: 'Add a habit, check it off each day and build a streak.',
  currentStreak: 'Streak {{count}}',
  bestStreak: 'Best {{count}}',
  deleteMessage: 'Its checks and streaks go with it. This can’t be undone.',
  fields: {
    name: 'Name',
    nameExample: 'Read together',
    weekdays: 'Active days',
    weekdaysHint: 'Other days neither break a streak nor add to it.',
  },
  dayOutOfReach: 'Only the last seven days can be changed.',
};
