/** Chooses which occurrences get one of the few notifications that a phone keeps pending. */
import { instantOf } from '../../utils/wallClock';
import { LINKS } from '../links';
import { createQueue } from './queue';

// iOS keeps 64 and drops the rest without a word.
const PLACES = 60;
const RESERVED_PLACES = 10;
const PLACES_PER_ITEM = 30;

const isWithinShare = ({ nth }) => nth <= PLACES_PER_ITEM;

const isItemsFirst = ({ nth }) => nth === 1;

/**
 * What to notify after the instant `now`, as `{kind, item, day, at, url}`, nearest first. One of
 * kind "more", at the first occurrence left out, asks the user to open the app.
 */
export function planNotifications(household, now, zone) {
  const { waiting, take } = createQueue(household, now, zone, PLACES + 1);
  const planned = [];

  function fill(places, isEligible) {
    while (planned.length < places) {
      const occurrence = waiting.find(isEligible);
      if (!occurrence) return;
      const { source, item, day, dateTime } = occurrence;
      const url = LINKS[source.kind](item.id);
      planned.push({ kind: source.kind, item, day, at: instantOf(dateTime, zone), url });
      take(occurrence);
    }
  }

  fill(PLACES - RESERVED_PLACES, isWithinShare);
  fill(PLACES, isItemsFirst);
  fill(PLACES, isWithinShare);

  if (waiting.length > 0) {
    const [{ item, day, dateTime }] = waiting;
    planned.push({ kind: 'more', item, day, at: instantOf(dateTime, zone), url: LINKS.today });
  }
  return planned.sort((a, b) => a.at - b.at);
}
