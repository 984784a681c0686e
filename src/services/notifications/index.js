/** Keeps notifications in step with the records and the clock. Its state is `{permission}`. */
import { createStore } from 'zustand/vanilla';
import { t } from '../../i18n/index';
import { LINKS } from '../../rules/links';
import { settingsOf } from '../../rules/settings';
import { createTurns } from '../../utils/inTurn';
import { Refusal } from '../../utils/refusal';
import { reconcile } from './reconcile';

// Planning waits until the first screen, or the screen after a save, has been drawn.
const AFTER_LOAD_MS = 1500;
const AFTER_CHANGE_MS = 300;

const PLANNED_FROM = ['reminders', 'countdowns', 'notes', 'doneMarks', 'settings'];

export function createNotifications({
  records,
  time,
  notices,
  settings,
  notifier,
  clock,
  appState,
}) {
  const { setState, ...readable } = createStore(() => ({ permission: null }));
  const inTurn = createTurns();
  let cancelWait = null;
  let nextAt = Infinity;
  // Android doesn't say whether alarms are exact, so they are set again whenever that may be new.
  let renew = notifier.needsExactAlarms;

  function notePermission(permission) {
    if (permission !== readable.getState().permission) setState({ permission });
    return permission;
  }

  async function offerExactAlarms() {
    const canAsk = appState.isActive() && !notices.getState().question;
    if (!canAsk || settingsOf(records.getState()).askedExactAlarms) return;
    const answer = notices.ask(t('notifications.exactAlarms', { returnObjects: true }));
    await settings.update({ askedExactAlarms: true });
    if (await answer) await notifier.openExactAlarmSettings();
  }

  async function applyPlan() {
    const allowed = notePermission(await notifier.permission()) === 'granted';
    const household = records.getState();
    if (household.status !== 'ready') return;

    const options = { allowed, renew };
    renew = false;
    const plan = await reconcile({ notifier, clock }, household, options);
    nextAt = plan[0]?.at ?? Infinity;
    if (allowed && plan.length > 0 && notifier.needsExactAlarms) {
      offerExactAlarms().catch(notices.report);
    }
  }

  /** Plans at once, and reports a failure itself. */
  async function replan() {
    cancelWait?.();
    cancelWait = null;
    try {
      await inTurn(applyPlan);
    } catch (cause) {
      notices.report(new Refusal('notifications.failed', { cause }));
    }
  }

  // Android stops timers in the background, so there nothing may be left waiting.
  function replanSoon(delay = AFTER_CHANGE_MS) {
    if (appState.isActive()) cancelWait ??= clock.after(delay, replan);
    else replan();
  }

  function followRecords(household, before) {
    if (before.status === 'loading') replanSoon(AFTER_LOAD_MS);
    else if (PLANNED_FROM.some((kind) => household[kind] !== before[kind])) replanSoon();
  }

  function followTime({ today, zone }, before) {
    if (today !== before.today || zone !== before.zone || clock.now() >= nextAt) replanSoon();
  }

  function followAppState(active) {
    if (active) renew = notifier.needsExactAlarms;
    if (active || cancelWait) replanSoon();
  }

  function start() {
    notifier.permission().then(notePermission, notices.report);
    const stops = [
      records.subscribe(followRecords),
      time.subscribe(followTime),
      appState.watch(followAppState),
      () => cancelWait?.(),
    ];
    return () => stops.forEach((stop) => stop());
  }

  async function requestPermission() {
    const permission = notePermission(await notifier.requestPermission());
    replanSoon();
    return permission;
  }

  async function sendTest() {
    if ((await requestPermission()) !== 'granted') throw new Refusal('notifications.notAllowed');
    const words = { title: t('notifications.testTitle'), body: t('notifications.test') };
    await notifier.showNow({ ...words, url: LINKS.today });
  }

  const { watchTaps, openSettings, needsExactAlarms, openExactAlarmSettings } = notifier;
  return {
    ...readable,
    requestPermission,
    sendTest,
    watchTaps,
    openSettings,
    needsExactAlarms,
    openExactAlarmSettings,
    replan,
    start,
  };
}
