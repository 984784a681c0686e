/** The routes that open an item from Today, the widget or a notification. */
export const LINKS = {
  today: '/',
  countdown: (id) => `/countdown/form?id=${id}`,
  reminder: (id) => `/reminder/form?id=${id}`,
  note: (id) => `/note/form?id=${id}`,
  routines: '/routine',
  timetable: (id) => `/timetable?id=${id}`,
  vehicle: (id) => `/car/vehicle?id=${id}`,
  odometer: (vehicleId) => `/car/odometer?vehicleId=${vehicleId}`,
  serviceLog: ({ id, vehicleId }) => `/car/log?vehicleId=${vehicleId}&serviceItemId=${id}`,
};
