import { screen } from 'expo-router/testing-library';
import { MINUTE_MS } from '../../src/utils/days';
import { startPhoneApp } from '../support/phone/app';
import { getDeliveredNotifications, getPendingNotifications } from '../support/phone/nativeModules';
import { pickTime } from '../support/phone/picker';
import {
  enterText,
  flushUpdates,
  pressButton,
  pressControl,
  pressTab,
  renderRoute,
} from '../support/phone/screens';

describe('Acceptance 3: a daily reminder saved for two minutes from now', () => {
  beforeEach(async () => {
    await renderRoute(await startPhoneApp(), '/');
    await pressButton('Add');
    await pressButton('New reminder');
    enterText('Title', 'Vitamin D');
    await pickTime('Time', '08:02');
    await pressControl('radio', 'Daily');
    await pressButton('Save');
  });

  test('reaches expo-notifications as a date trigger', () => {
    expect(getPendingNotifications()[0]).toMatchObject({
      content: { title: 'Vitamin D', sound: true },
      trigger: { type: 'date', timestamp: Date.parse('2027-05-10T08:02'), channelId: 'reminders' },
    });
  });

  test('is delivered once, after two minutes', async () => {
    expect(getDeliveredNotifications()).toEqual([]);
    await flushUpdates(2 * MINUTE_MS);
    expect(getDeliveredNotifications()).toMatchObject([{ content: { title: 'Vitamin D' } }]);
  });

  test('is next due tomorrow after being marked done on Today', async () => {
    await pressControl('checkbox', /Vitamin D/);
    await pressTab('More');
    await pressButton(/Reminders/);

    expect(screen.getByText(/^Next: Tomorrow, 0?8:02$/)).toBeVisible();
    expect(getPendingNotifications()[0].trigger.timestamp).toBe(Date.parse('2027-05-11T08:02'));
  });
});
