export const car = {
  km: '{{km}} km',
  neverRead: 'No reading yet',
  read_zero: 'Read today',
  read_one: 'Read yesterday',
  read_other: 'Read {{count}} days ago',
  overdue: 'Overdue',
  dueOn: 'Due {{date}}',
  noDueDate: 'No date yet',
  readingTooLow:
    'This is lower than the {{km}} read on {{date}}. If that reading is wrong, remove it first.',
  readingTooHigh: 'This is higher than the {{km}} read later, on {{date}}. Check the date.',
  serviceTooLow:
    'This is lower than the {{km}} of the service before it. If that is wrong, edit the item first.',
  olderService: 'A later service is already logged, so that one still counts.',
};
