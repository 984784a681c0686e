import { MINUTE_MS } from '../../src/utils/days';
import { advanceTime, startPhoneApp } from '../support/phone/app';
import {
  PERMISSION_DENIED,
  PERMISSION_GRANTED,
  getDeliveredNotifications,
  getPendingNotifications,
  nativeState,
  setAppState,
} from '../support/phone/nativeModules';

const REMINDER = { title: 'Vitamin D', start: '2027-05-10T08:02', repeat: 'daily' };

const getNextTriggerDate = () => new Date(getPendingNotifications()[0].trigger.timestamp);

let app;

beforeEach(async () => {
  app = await startPhoneApp();
});

async function addReminder() {
  const id = await app.items.add('reminders', REMINDER);
  await advanceTime();
  return id;
}

test('a daily reminder has 30 occurrences scheduled', async () => {
  await addReminder();
  const titles = getPendingNotifications().map(({ content }) => content.title);
  expect(titles.filter((title) => title === REMINDER.title)).toHaveLength(30);
});

test('an occurrence marked done before its time is not delivered', async () => {
  const id = await addReminder();
  await app.agenda.setDone({ kind: 'reminder', id, date: '2027-05-10' }, true);
  await advanceTime(5 * MINUTE_MS);
  expect(getDeliveredNotifications()).toEqual([]);
});

test('editing a reminder reschedules its notifications', async () => {
  const id = await addReminder();
  await app.items.update('reminders', id, { start: '2027-05-10T19:30' });
  await advanceTime();
  expect(getNextTriggerDate()).toEqual(new Date('2027-05-10T19:30'));
});

test('deleting a reminder cancels its notifications', async () => {
  const id = await addReminder();
  await app.items.remove('reminders', id);
  await advanceTime();
  expect(getPendingNotifications()).toEqual([]);
});

test('a permission granted in the system settings takes effect on returning to the app', async () => {
  nativeState.notificationPermission = PERMISSION_DENIED;
  await addReminder();
  expect(getPendingNotifications()).toEqual([]);

  setAppState('background');
  nativeState.notificationPermission = PERMISSION_GRANTED;
  setAppState('active');
  await advanceTime();
  expect(getNextTriggerDate()).toEqual(new Date('2027-05-10T08:02'));
});
