import { advanceTime, startPhoneApp } from '../support/phone/app';
import { getPendingNotifications, nativeState, setAppState } from '../support/phone/nativeModules';

jest.mock('react-native/Libraries/Utilities/Platform', () => {
  const actual = jest.requireActual('react-native/Libraries/Utilities/Platform');
  Object.defineProperty(actual.default, 'Version', { value: 34 });
  return actual;
});
jest.mock('expo-constants', () => ({ expoConfig: jest.requireActual('../../app.json').expo }));

const REMINDER = { title: 'Dentist', start: '2027-05-11T10:00' };

describe('on Android 14, after the first reminder is scheduled', () => {
  let app;

  beforeEach(async () => {
    app = await startPhoneApp();
    await app.items.add('reminders', REMINDER);
    await advanceTime();
  });

  test('confirming the prompt opens the exact alarm settings of this package', async () => {
    app.notices.getState().question.answer(true);
    await advanceTime();
    expect(nativeState.intents).toEqual([
      { action: 'android.settings.REQUEST_SCHEDULE_EXACT_ALARM', data: 'package:app.hearthday' },
    ]);
  });

  test('a declined prompt is not shown again', async () => {
    app.notices.getState().question.answer(false);
    await app.items.add('reminders', REMINDER);
    await advanceTime();
    expect(app.notices.getState().question).toBeNull();
  });

  test('returning to the foreground reschedules the pending alarm', async () => {
    const [original] = getPendingNotifications();
    setAppState('background');
    setAppState('active');
    await advanceTime();

    const [rescheduled] = getPendingNotifications();
    expect(rescheduled).toEqual(original);
    expect(rescheduled).not.toBe(original);
  });
});
