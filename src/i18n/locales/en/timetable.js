export const timetable = { title: 'Timetable', pending: 'Waiting to send' };
