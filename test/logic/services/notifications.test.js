import { DAY_MS, MINUTE_MS } from '../../../src/utils/days';
import { createTestDevice, settle, startTestApp } from '../../support/testDevice';

const DOSE = { title: 'Amoxicillin 5 ml', start: '2027-05-10T08:00', repeat: 'daily' };

let app;
let notifier;
let id;

async function startWithDose(notifierSettings) {
  const device = createTestDevice({ at: '2027-05-10T07:55:00Z' });
  notifier = Object.assign(device.notifier, notifierSettings);
  jest.spyOn(notifier, 'schedule');
  app = await startTestApp(device);
  id = await app.items.add('reminders', DOSE);
  await app.pass();
  notifier.schedule.mockClear();
}

async function restart() {
  app.stop();
  app = await startTestApp(app.device);
  await app.pass();
}

async function after(action) {
  await action;
  await app.pass();
}

const pending = () => [...notifier.pending.values()].sort((a, b) => a.at - b.at);
const nextTime = () => new Date(pending()[0].at).toISOString().slice(0, 16);
const setDone = (done) => app.agenda.setDone({ kind: 'reminder', id, date: '2027-05-10' }, done);

describe('with permission', () => {
  beforeEach(() => startWithDose());

  test('a reminder fires with a link to itself, and its 30 places are filled again', async () => {
    await app.pass(6 * MINUTE_MS);
    expect(notifier.shown).toMatchObject([{ title: DOSE.title, url: `/reminder/form?id=${id}` }]);
    expect(pending().filter(({ title }) => title === DOSE.title)).toHaveLength(30);
    expect(pending()).toHaveLength(31);
    await app.pass(DAY_MS);
    expect(notifier.shown).toHaveLength(2);
  });

  test('done at 07:55 silences 08:00, even if the time is then edited, until it is undone', async () => {
    await after(setDone(true));
    expect(nextTime()).toBe('2027-05-11T08:00');
    await after(app.items.update('reminders', id, { start: '2027-05-10T09:00' }));
    expect(nextTime()).toBe('2027-05-11T09:00');
    await after(setDone(false));
    expect(nextTime()).toBe('2027-05-10T09:00');
  });

  test('a corrected dose replaces the old text, and deleting cancels', async () => {
    await after(app.items.update('reminders', id, { title: 'Amoxicillin 2.5 ml' }));
    expect(new Set(pending().map(({ title }) => title))).toEqual(
      new Set(['Amoxicillin 2.5 ml', 'You have more reminders']),
    );
    await after(app.items.remove('reminders', id));
    expect(pending()).toEqual([]);
  });

  test('only the difference is changed, after a restart too, and a save does not wait for it', async () => {
    await restart();
    await app.notes.add({ text: 'Call', reminderAt: '2027-05-10T12:00' });
    await settle();
    expect(notifier.schedule).not.toHaveBeenCalled();
    await app.pass();
    expect(notifier.schedule.mock.calls).toMatchObject([[{ title: 'Call' }]]);
  });

  test('08:00 stays 08:00 after travel', async () => {
    app.device.clock.travelTo('America/Los_Angeles');
    await app.pass(MINUTE_MS);
    expect([nextTime(), pending().length]).toEqual(['2027-05-10T15:00', 31]);
  });

  test('leaving the app plans at once, with no timer', async () => {
    await setDone(true);
    app.device.appState.set(false);
    await settle();
    expect(nextTime()).toBe('2027-05-11T08:00');
  });

  test('a failed read of the records cancels nothing', async () => {
    app.device.storage.failing.reads = true;
    await restart();
    await after(app.device.appState.set(true));
    expect([app.household().status, pending().length]).toEqual(['failed', 31]);
  });

  test('a failure to schedule is shown, and made good on return', async () => {
    notifier.schedule.mockRejectedValueOnce(new Error('Too many alarms'));
    await after(app.items.update('reminders', id, { title: 'Syrup' }));
    expect(app.notices.getState().toast.text).toMatch(/couldn’t be set/);
    await after(app.device.appState.set(true));
    expect([nextTime(), pending().length]).toEqual(['2027-05-10T08:00', 31]);
  });
});

describe('without permission', () => {
  test('nothing is scheduled until it is given in the system’s settings', async () => {
    await startWithDose({ status: 'denied' });
    expect([app.notifications.getState().permission, pending()]).toEqual(['denied', []]);
    await expect(app.notifications.sendTest()).rejects.toMatchObject({
      code: 'notifications.notAllowed',
    });

    notifier.status = 'granted';
    await after(app.device.appState.set(true));
    expect([app.notifications.getState().permission, pending().length]).toEqual(['granted', 31]);
  });

  test('the test notification asks first', async () => {
    await startWithDose({ status: 'undetermined' });
    await after(app.notifications.sendTest());
    expect(notifier.shown).toMatchObject([{ title: 'Notifications are working' }]);
    expect(pending()).toHaveLength(31);
  });
});

describe('on Android', () => {
  beforeEach(() =>
    startWithDose({
      needsExactAlarms: true,
      openExactAlarmSettings: jest.fn(),
      delay: 20 * MINUTE_MS,
    }),
  );

  test('exact alarms are asked for once', async () => {
    await after(app.notices.getState().question.answer(true));
    expect(notifier.openExactAlarmSettings).toHaveBeenCalledTimes(1);
    await restart();
    expect(app.notices.getState().question).toBeNull();
  });

  test('every alarm is set again on return and at a cold start', async () => {
    await after(app.device.appState.set(true));
    expect(notifier.schedule).toHaveBeenCalledTimes(31);
    await restart();
    expect(notifier.schedule).toHaveBeenCalledTimes(62);
  });

  test.each([
    ['still fires', false, 1],
    ['is silenced by done', true, 0],
  ])('an alarm that is running late %s', async (_, done, shown) => {
    await app.pass(10 * MINUTE_MS);
    await after(setDone(done));
    await app.pass(20 * MINUTE_MS);
    expect(notifier.shown).toHaveLength(shown);
  });
});
