/** The household's coming occurrences, nearest first, each worked out only when it is needed. */
import { MINUTE_MS, addDays, dayPart } from '../../utils/days';
import { instantOf, wallClockAt } from '../../utils/wallClock';
import { markOf } from '../doneMarks';
import { settingsOf } from '../settings';
import { SOURCES } from './sources';

const LONGEST_CLOCK_CHANGE_MS = 120 * MINUTE_MS;

const comesBefore = (a, b) =>
  a.dateTime === b.dateTime ? a.item.id < b.item.id : a.dateTime < b.dateTime;

/**
 * `waiting` holds the next occurrence after `now` of the `size` nearest items, each as
 * `{source, item, day, dateTime, nth}`. `take` swaps one for its item's following occurrence.
 */
export function createQueue(household, now, zone, size) {
  const settings = settingsOf(household);
  const surelyPast = wallClockAt(now - LONGEST_CLOCK_CHANGE_MS, zone);
  const surelyAhead = wallClockAt(now + LONGEST_CLOCK_CHANGE_MS, zone);
  const waiting = [];

  // Around a clock change the wall clock can't tell past from future, so near times are converted.
  const isAhead = (dateTime) =>
    dateTime > surelyAhead || (dateTime > surelyPast && instantOf(dateTime, zone) > now);

  function insert(occurrence) {
    const place = waiting.findLastIndex((other) => comesBefore(other, occurrence)) + 1;
    waiting.splice(place, 0, occurrence);
    if (waiting.length > size) waiting.pop();
  }

  const dayAfter = (source, item, day) => source.dayFrom(item, addDays(day, 1));

  function enqueue(source, item, firstDay, nth) {
    for (let day = firstDay; day !== null; day = dayAfter(source, item, day)) {
      if (waiting.length === size && day > waiting[size - 1].day) return;
      const dateTime = `${day}T${source.timeOf(item, settings)}`;
      if (isAhead(dateTime) && !markOf(household, item.id, day)) {
        insert({ source, item, day, dateTime, nth });
        return;
      }
    }
  }

  function take(occurrence) {
    const { source, item, day, nth } = occurrence;
    waiting.splice(waiting.indexOf(occurrence), 1);
    enqueue(source, item, dayAfter(source, item, day), nth + 1);
  }

  const from = dayPart(surelyPast);
  for (const source of SOURCES) {
    for (const item of source.itemsOf(household)) {
      enqueue(source, item, source.firstDayFrom(item, from), 1);
    }
  }
  return { waiting, take };
}
