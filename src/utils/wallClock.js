/**
 * Between instants and what a clock on the wall shows. Goes through `Intl`, because on phones
 * `Date` can keep the old zone after travel.
 */
import { DAY_MS } from './days';
import { memoizeLast } from './memoize';

const formatterFor = memoizeLast(
  (timeZone) =>
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      hourCycle: 'h23',
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
    }),
);

/** The local datetime, `YYYY-MM-DDTHH:mm`, in `zone` at `instant`. */
export function wallClockAt(instant, zone) {
  const [month, date, year, hour, minute] = formatterFor(zone).format(instant).match(/\d+/g);
  return `${year}-${month}-${date}T${hour}:${minute}`;
}

const asIfUtc = (dateTime) => Date.parse(`${dateTime}:00Z`);

const offsetAt = (instant, zone) => asIfUtc(wallClockAt(instant, zone)) - instant;

/**
 * The instant at which clocks in `zone` show `dateTime`. A time that they skip comes later by the
 * length of the gap, and one that they repeat is its first showing.
 */
export function instantOf(dateTime, zone) {
  const shown = asIfUtc(dateTime);
  const byOldOffset = shown - offsetAt(shown - DAY_MS, zone);
  if (wallClockAt(byOldOffset, zone) === dateTime) return byOldOffset;
  const byNewOffset = shown - offsetAt(shown + DAY_MS, zone);
  return wallClockAt(byNewOffset, zone) === dateTime ? byNewOffset : byOldOffset;
}
