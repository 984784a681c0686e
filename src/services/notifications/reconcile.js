/** Makes the device's pending notifications match the plan, changing only the difference. */
import { describeNotification } from '../../i18n/notifications';
import { instantIn, notificationId } from '../../rules/notifications/ids';
import { planNotifications } from '../../rules/notifications/planner';
import { MINUTE_MS } from '../../utils/days';

// How late Android may deliver an inexact alarm.
const LATE_MS = 60 * MINUTE_MS;

const wordedPlan = (household, after, zone) =>
  planNotifications(household, after, zone).map((planned) => {
    const { item, at, url } = planned;
    const words = describeNotification(planned);
    return { id: notificationId(item.id, at, words), at, url, ...words };
  });

/** Those of `ids` that aren't simply late. A late one still fires, unless its item has changed. */
function withoutLate(ids, household, now, zone) {
  if (!ids.some((id) => instantIn(id) <= now)) return ids;
  const late = wordedPlan(household, now - LATE_MS, zone).filter(({ at }) => at <= now);
  return ids.filter((id) => !late.some((notification) => notification.id === id));
}

/** Resolves to the plan. Schedules only if `allowed`, and with `renew`, the pending ones again. */
export async function reconcile({ notifier, clock }, household, { allowed, renew }) {
  const pending = await notifier.pendingIds();
  const [now, zone] = [clock.now(), clock.zone()];
  const plan = wordedPlan(household, now, zone);

  const unplanned = pending.filter((id) => !plan.some((notification) => notification.id === id));
  await Promise.all(withoutLate(unplanned, household, now, zone).map((id) => notifier.cancel(id)));

  const missing = plan.filter(({ id }) => allowed && (renew || !pending.includes(id)));
  await Promise.all(missing.map((notification) => notifier.schedule(notification)));
  return plan;
}
