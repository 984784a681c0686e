/**
 * What the widget shows, already in words, so that drawing it loads no records. It holds a page
 * for today and one for tomorrow, because the app isn't running at midnight.
 */
import { t } from '../i18n';
import { describeRow } from '../i18n/agenda';
import { formatDay } from '../i18n/format';
import { agendaFor } from '../rules/agenda';
import { DAY_MS, addDays, dayPart } from '../utils/days';
import { wallClockAt } from '../utils/wallClock';

const KEY = 'widgetSnapshot';

// Android is sent each row as a bitmap, in both looks.
const MOST_ROWS = 20;

function footnoteFor(agenda, due) {
  if (agenda.length === 0) return t('widget.empty');
  if (due.length === 0) return t('widget.allDone');
  return due.length > MOST_ROWS ? t('widget.more', { count: due.length - MOST_ROWS }) : null;
}

function pageFor(household, day, zone) {
  const agenda = agendaFor(household, day, zone);
  const due = agenda.filter(({ done }) => !done);
  return {
    day,
    dayLabel: formatDay(day, 'near'),
    rows: due.slice(0, MOST_ROWS).map(describeRow),
    footnote: footnoteFor(agenda, due),
  };
}

export const takeSnapshot = (household, { today, zone }, now) => ({
  takenAt: now,
  pages: [today, addDays(today, 1)].map((day) => pageFor(household, day, zone)),
});

/** Today's page, or one that asks for the app when the snapshot is missing or over a day old. */
export function pageToShow(snapshot, clock) {
  const today = dayPart(wallClockAt(clock.now(), clock.zone()));
  const isFresh = snapshot !== null && clock.now() - snapshot.takenAt <= DAY_MS;
  const page = isFresh && snapshot.pages.find(({ day }) => day === today);
  return page || { dayLabel: '', rows: [], footnote: t('widget.stale') };
}

export const writeSnapshot = (storage, snapshot) =>
  storage.multiSet([[KEY, JSON.stringify(snapshot)]]);

/** Null when there is none or it can't be read. Opening the app cures both. */
export async function readSnapshot(storage) {
  try {
    const [[, text]] = await storage.multiGet([KEY]);
    return JSON.parse(text);
  } catch {
    return null;
  }
}
