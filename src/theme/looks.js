/** The icon and tint of each module and category. */
export const MODULE_LOOKS = {
  countdowns: { icon: 'hourglass-outline', tint: 'ember' },
  timetable: { icon: 'calendar-outline', tint: 'blue' },
  reminders: { icon: 'alarm-outline', tint: 'ember' },
  car: { icon: 'car-outline', tint: 'blue' },
  gifts: { icon: 'gift-outline', tint: 'rose' },
  routines: { icon: 'repeat-outline', tint: 'green' },
  notes: { icon: 'document-text-outline', tint: 'gold' },
  settings: { icon: 'settings-outline', tint: 'stone' },
};

export const COUNTDOWN_LOOKS = {
  birthday: { icon: 'balloon-outline', tint: 'rose' },
  anniversary: { icon: 'heart-outline', tint: 'plum' },
  holiday: { icon: 'sparkles-outline', tint: 'gold' },
  trip: { icon: 'airplane-outline', tint: 'teal' },
  school: { icon: 'school-outline', tint: 'blue' },
  other: { icon: 'flag-outline', tint: 'stone' },
};

export const REMINDER_LOOKS = {
  health: { icon: 'pulse-outline', tint: 'rose' },
  medication: { icon: 'medkit-outline', tint: 'teal' },
  subscription: { icon: 'card-outline', tint: 'plum' },
  household: { icon: 'home-outline', tint: 'gold' },
  other: { icon: 'alarm-outline', tint: 'stone' },
};

export const SLOT_LOOKS = {
  school: { icon: 'school-outline', tint: 'blue' },
  lesson: { icon: 'musical-notes-outline', tint: 'green' },
  tutoring: { icon: 'book-outline', tint: 'plum' },
};

export const OCCASION_LOOKS = {
  wedding: { icon: 'heart-outline', tint: 'plum' },
  funeral: { icon: 'flower-outline', tint: 'stone' },
  birthday: { icon: 'balloon-outline', tint: 'rose' },
  other: { icon: 'gift-outline', tint: 'gold' },
};
