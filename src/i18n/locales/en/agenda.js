export const agenda = {
  overdueSince: 'Overdue since {{date}}',
  wasDue: 'Was due {{date}}',
  routine: 'Routine',
  note: 'Note',
  updateOdometer: 'Update the odometer',
  pickupAt: 'Pickup {{time}}',
  pickupBy: 'Pickup by {{name}}',
  pickupAtBy: 'Pickup {{time}} by {{name}}',
  listTitle: 'To do on {{date}}',
  nothingToList: 'Everything is done, so there’s nothing to put on a list.',
  takeBack: {
    confirm: 'Take back',
    serviceTitle: 'Take back this service?',
    service: '“{{name}}” will be due again.',
    odometerTitle: 'Take back this reading?',
    odometer: 'The latest odometer reading of “{{name}}” will be removed.',
  },
};
