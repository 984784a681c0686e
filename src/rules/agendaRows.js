/** The rows that each kind of record puts on a day's agenda, before any is marked done. */
import { dayPart, monthOf, timePart, weekdayOf } from '../utils/days';
import { servicesOf } from './car';
import { standingOf } from './countdowns';
import { LINKS } from './links';
import { needsReading, readingAge } from './odometer';
import { dueDayOf } from './reminders';
import { isActiveOn } from './routines';

const row = (kind, item, date, more) => ({
  key: `${kind}:${item.id}:${date}`,
  kind,
  id: item.id,
  item,
  date,
  time: null,
  overdue: false,
  checkUrl: null,
  ...more,
});

export function reminderRows(reminder, { today, zone }) {
  const date = dueDayOf(reminder, today, zone);
  if (date === null) return [];
  const time = timePart(reminder.start);
  const url = LINKS.reminder(reminder.id);
  return [row('reminder', reminder, date, { time, overdue: date < today, url })];
}

export function countdownRows(countdown, { today }) {
  if (monthOf(countdown.date) !== monthOf(today)) return [];
  const standing = standingOf(countdown, today);
  if (standing.days !== 0) return [];
  return [row('countdown', countdown, today, { standing, url: LINKS.countdown(countdown.id) })];
}

export const routineRows = (routine, { today }) =>
  isActiveOn(routine, today) ? [row('routine', routine, today, { url: LINKS.routines })] : [];

export function noteRows(note, { today }) {
  if (note.reminderAt === null || dayPart(note.reminderAt) !== today) return [];
  return [row('note', note, today, { time: timePart(note.reminderAt), url: LINKS.note(note.id) })];
}

export function slotRows(timetable, { today }) {
  const weekday = weekdayOf(today);
  const url = LINKS.timetable(timetable.id);
  return timetable.slots
    .filter((slot) => slot.weekday === weekday)
    .map((slot) => row('slot', slot, today, { time: slot.start, timetable, url }));
}

/** A row for the odometer and for each service, `due` or not: one just seen to stays on Today. */
export function vehicleRows(vehicle, { today }, serviceItems) {
  const url = LINKS.vehicle(vehicle.id);
  const odometerRow = row('odometer', vehicle, today, {
    vehicle,
    age: readingAge(vehicle, today),
    due: needsReading(vehicle, today),
    url,
    checkUrl: LINKS.odometer(vehicle.id),
  });
  const serviceRows = servicesOf({ serviceItems }, vehicle, today).map((service) =>
    row('service', service.item, today, {
      vehicle,
      service,
      due: service.overdue,
      overdue: true,
      url,
      checkUrl: LINKS.serviceLog(service.item),
    }),
  );
  return [odometerRow, ...serviceRows];
}
