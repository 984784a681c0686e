/** Words for a row of the agenda, on Today, in a list made from it and on the widget. */
import { dueLabel, readingAgeLabel } from './car';
import { dLabel, yearsLabel } from './countdowns';
import { formatDay, formatTime } from './format';
import { t } from './index';
import { noteTitle } from './notes';
import { joinParts } from './parts';
import { formatPickup, formatTimeRange } from './slots';

const WORDS = {
  reminder: ({ item, date, time, overdue, done }) => ({
    title: item.title,
    detail: joinParts(
      overdue
        ? t(done ? 'agenda.wasDue' : 'agenda.overdueSince', { date: formatDay(date, 'near') })
        : formatTime(time),
      item.category !== 'other' && t(`reminders.categories.${item.category}`),
    ),
  }),
  countdown: ({ item, standing }) => ({
    title: item.title,
    detail: joinParts(dLabel(standing.days), yearsLabel(standing)),
  }),
  routine: ({ item }) => ({ title: item.name, detail: t('agenda.routine') }),
  service: ({ item, vehicle, service }) => ({
    title: item.name,
    detail: joinParts(vehicle.name, dueLabel(service)),
  }),
  odometer: ({ vehicle, age }) => ({
    title: t('agenda.updateOdometer'),
    detail: joinParts(vehicle.name, readingAgeLabel(age)),
  }),
  note: ({ item, time }) => ({
    title: noteTitle(item),
    detail: joinParts(formatTime(time), t('agenda.note')),
  }),
  slot: ({ item, timetable }) => ({
    title: item.subject,
    detail: joinParts(timetable.name, formatTimeRange(item), item.place),
    pickup: formatPickup(item),
  }),
};

/** `{title, detail, pickup}`, where `pickup` is null for all but a slot that has one. */
export const describeRow = (row) => ({ pickup: null, ...WORDS[row.kind](row) });

/** The row as one line of a checklist, with what tells it from a row of the same title. */
export function checklistLine(row) {
  const { title, pickup } = describeRow(row);
  const whose = row.timetable ?? row.vehicle;
  return joinParts(title, whose?.name, row.time && !row.overdue && formatTime(row.time), pickup);
}
