export const onboarding = {
  title: 'Welcome to Hearthday',
  subtitle: 'Everything your household has to remember, in one place.',
  countdowns: { title: 'Count the days', detail: 'Birthdays and trips, right every morning.' },
  timetable: { title: 'Share the school week', detail: 'Both parents know who picks up when.' },
  reminders: {
    title: 'Be told in time',
    detail: 'Medicines, renewals and the car’s next service.',
  },
  permission: 'Hearthday asks to send notifications, so that reminders reach you.',
  start: 'Get started',
  invited: 'I have an invite',
  signIn: 'Sign in',
  noAccount: 'You need an account only to share a timetable.',
};
