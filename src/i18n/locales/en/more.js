export const more = {
  title: 'More',
  settingsDetail: 'Account, plan, notifications and backup',
  counts: {
    reminders_one: '1 reminder',
    reminders_other: '{{count}} reminders',
    vehicles_one: '1 vehicle',
    vehicles_other: '{{count}} vehicles',
    gifts_one: '1 gift',
    gifts_other: '{{count}} gifts',
    routines_one: '1 routine',
    routines_other: '{{count}} routines',
    notes_one: '1 note',
    notes_other: '{{count}} notes',
  },
};
