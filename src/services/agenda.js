/** Checking off the day's rows, and making a list of the rest. */
import { checklistLine } from '../i18n/agenda';
import { formatDay } from '../i18n/format';
import { t } from '../i18n/index';
import { agendaFor } from '../rules/agenda';
import { marksAfter } from '../rules/doneMarks';
import { MAX_CHECKLIST_LINES } from '../rules/schemas/notes';
import { Cancelled, Refusal } from '../utils/refusal';
import { stampOf } from '../utils/stamp';
import { existing } from './items';

export function createAgenda({ records, time, notices, items, car, routines, clock }) {
  const mark = (row, done) =>
    records.change((household) => {
      const marks = marksAfter(household, row, done, stampOf(clock));
      if (row.kind !== 'reminder') return { put: { doneMarks: [marks] } };
      const reminder = {
        ...existing(household, 'reminders', row.id),
        lastDoneAt: marks.marks.at(-1)?.at,
        updatedAt: marks.updatedAt,
      };
      return { put: { doneMarks: [marks], reminders: [reminder] } };
    });

  /** A car's row is checked by saving a form, so unchecking it takes back what was entered. */
  const takingBack = (takeBack) => async (row, done) => {
    if (done) return;
    const confirmed = await notices.ask({
      title: t(`agenda.takeBack.${row.kind}Title`),
      message: t(`agenda.takeBack.${row.kind}`, { name: row.item.name }),
      confirmLabel: t('agenda.takeBack.confirm'),
      cancelLabel: t('common.cancel'),
      destructive: true,
    });
    if (!confirmed) throw new Cancelled();
    await takeBack(row.id);
    await mark(row, false);
  };

  const SETTERS = {
    routine: (row, done) => routines.setChecked(row.id, row.date, done),
    service: takingBack(car.takeBackService),
    odometer: takingBack(car.removeLatestReading),
  };

  return {
    /** Checks or unchecks a row. To check one that has a `checkUrl`, open that form instead. */
    setDone: (row, done) => (SETTERS[row.kind] ?? mark)(row, done),

    /** Copies today's unchecked rows into a checklist note, and resolves to its id. */
    async makeList() {
      const { today, zone } = time.getState();
      const rows = agendaFor(records.getState(), today, zone).filter(({ done }) => !done);
      if (rows.length === 0) throw new Refusal('agenda.nothingToList');
      if (rows.length > MAX_CHECKLIST_LINES) {
        throw new Refusal('validation.tooManyLines', { limit: MAX_CHECKLIST_LINES });
      }
      return items.add('notes', {
        text: t('agenda.listTitle', { date: formatDay(today, 'near') }),
        checklist: rows.map((row) => ({ text: checklistLine(row), done: false })),
      });
    },
  };
}
