/** A day's agenda: the one list behind Today, "Make list" and the widget. */
import { memoizeLast, memoizePerRecord } from '../utils/memoize';
import { ascending } from '../utils/order';
import { compareText } from '../utils/text';
import { instantOf } from '../utils/wallClock';
import {
  countdownRows,
  noteRows,
  reminderRows,
  routineRows,
  slotRows,
  vehicleRows,
} from './agendaRows';
import { markOf } from './doneMarks';
import { isCheckedOn } from './routines';
import { getTimetables } from './timetables';

// The widget asks for today and tomorrow in turn, and neither may push out the other's results.
const DAYS_REMEMBERED = 3;

const nameOf = ({ item }) => item.title ?? item.name ?? item.subject ?? item.text;

const inDayOrder = (a, b) =>
  Number(b.overdue) - Number(a.overdue) ||
  ascending(a.date, b.date) ||
  ascending(a.time ?? '', b.time ?? '') ||
  ascending(a.kind, b.kind) ||
  compareText(nameOf(a), nameOf(b)) ||
  ascending(a.id, b.id);

const withDone = memoizePerRecord((row, done) => ({ ...row, done }));

/** The row with its `done`, or null if it has no place on a day that began at `dayStart`. */
function marked(row, household, dayStart) {
  if (row.kind === 'routine') return withDone(row, isCheckedOn(row.item, row.date));
  const mark = markOf(household, row.id, row.date);
  if (row.vehicle) return row.due || mark ? withDone(row, !row.due) : null;
  // An overdue row stays for the day on which it is checked, so that it can be unchecked.
  if (row.overdue && mark && mark.at < dayStart) return null;
  return withDone(row, Boolean(mark));
}

/** One day's agenda as a function of the household, which redoes only the records that changed. */
function createDayAgenda(day) {
  const dayStart = new Date(instantOf(`${day.today}T00:00`, day.zone)).toISOString();
  const remembering = (rowsOf) => {
    const rowsOfOne = memoizePerRecord((record, related) => rowsOf(record, day, related));
    return memoizeLast((all, related) => all.flatMap((record) => rowsOfOne(record, related)));
  };
  const reminders = remembering(reminderRows);
  const countdowns = remembering(countdownRows);
  const routines = remembering(routineRows);
  const vehicles = remembering(vehicleRows);
  const notes = remembering(noteRows);
  const slots = remembering(slotRows);

  return memoizeLast((household) =>
    [
      ...reminders(household.reminders),
      ...countdowns(household.countdowns),
      ...routines(household.routines),
      ...vehicles(household.vehicles, household.serviceItems),
      ...notes(household.notes),
      ...slots(getTimetables(household)),
    ]
      .map((row) => marked(row, household, dayStart))
      .filter(Boolean)
      .sort(inDayOrder),
  );
}

const dayAgendas = new Map();

/**
 * The rows for `today`: overdue ones, then all-day ones, then by time, checked or not. Each has
 * `{key, kind, id, item, date, time, done, overdue, url, checkUrl}`. `url` opens the item, and a
 * row with a `checkUrl` is checked by saving that form. An unchanged row is the same object.
 */
export function agendaFor(household, today, zone) {
  const key = `${today} ${zone}`;
  if (!dayAgendas.has(key)) {
    if (dayAgendas.size === DAYS_REMEMBERED) dayAgendas.clear();
    dayAgendas.set(key, createDayAgenda({ today, zone }));
  }
  return dayAgendas.get(key)(household);
}
