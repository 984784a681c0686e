export const reminders = {
  categories: {
    health: 'Health',
    medication: 'Medication',
    subscription: 'Subscription',
    household: 'Household',
    other: 'Other',
  },
  every: {
    none: 'Once',
    daily: 'Every day',
    weekly: 'Every {{days}}',
    monthly_ordinal_one: 'Monthly on the {{count}}st',
    monthly_ordinal_two: 'Monthly on the {{count}}nd',
    monthly_ordinal_few: 'Monthly on the {{count}}rd',
    monthly_ordinal_other: 'Monthly on the {{count}}th',
    yearly: 'Every year',
  },
  until: '{{every}} until {{date}}',
  days: { yesterday: 'Yesterday', today: 'Today', tomorrow: 'Tomorrow' },
  dayAndTime: '{{day}}, {{time}}',
};
