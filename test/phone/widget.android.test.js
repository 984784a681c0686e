import AsyncStorage from '@react-native-async-storage/async-storage';
import { isRunningInExpoGo } from 'expo';
import { device } from '../../src/device';
import { darkTheme, lightTheme } from '../../src/theme';
import { registerWidget } from '../../src/widget';
import { advanceTime, startPhoneApp, stopPhoneApp } from '../support/phone/app';
import { nativeState, setAppState } from '../support/phone/nativeModules';
import { getWidgetNodes, getWidgetTexts, runWidgetTask } from '../support/phone/widget';

const REMINDER = { title: 'Change the filter', start: '2027-05-10T19:00' };
const HEADER_TEXTS = ['Today', 'Mon, May 10'];

let app;

beforeAll(() => registerWidget(device));

beforeEach(async () => {
  app = await startPhoneApp();
});

async function moveToBackground() {
  setAppState('background');
  // Flushes promises only, because Android suspends timers in the background.
  await advanceTime(0);
}

async function addRemindersAndQuit(reminders) {
  for (const reminder of reminders) await app.items.add('reminders', reminder);
  await moveToBackground();
  stopPhoneApp();
}

async function getWidgetTextsAt(localDateTime) {
  jest.setSystemTime(new Date(localDateTime));
  await runWidgetTask();
  return getWidgetTexts();
}

describe('Acceptance 12: the widget lists a reminder added for today', () => {
  const EXPECTED_TEXTS = [...HEADER_TEXTS, 'Change the filter', '19:00'];

  beforeEach(() => addRemindersAndQuit([REMINDER]));

  test('as soon as the app moves to the background', () => {
    expect(getWidgetTexts()).toEqual(EXPECTED_TEXTS);
  });

  test('when Android runs the task handler', async () => {
    expect(await getWidgetTextsAt('2027-05-10T08:30')).toEqual(EXPECTED_TEXTS);
  });
});

describe('the task handler', () => {
  test('switches to the next day after midnight', async () => {
    await addRemindersAndQuit([{ title: 'Dentist', start: '2027-05-11T10:00' }]);
    expect(await getWidgetTextsAt('2027-05-10T23:59')).toEqual([
      ...HEADER_TEXTS,
      'Nothing due today',
    ]);
    expect(await getWidgetTextsAt('2027-05-11T00:10')).toEqual([
      'Today',
      'Tue, May 11',
      'Dentist',
      '10:00',
    ]);
  });

  test('shows "Open app to refresh" once the snapshot is older than 24 hours', async () => {
    await addRemindersAndQuit([REMINDER]);
    expect(await getWidgetTextsAt('2027-05-11T07:59')).not.toContain('Open app to refresh');
    expect(await getWidgetTextsAt('2027-05-11T08:01')).toEqual([
      'Today',
      '',
      'Open app to refresh',
    ]);
  });

  test('shows "Open app to refresh" when the snapshot is invalid JSON', async () => {
    await AsyncStorage.setItem('widgetSnapshot', '{"takenAt');
    await runWidgetTask();
    expect(getWidgetTexts()).toContain('Open app to refresh');
  });
});

describe('the widget tree', () => {
  test.each([
    ['light', lightTheme],
    ['dark', darkTheme],
  ])('has a %s variant', async (colorScheme, { colors }) => {
    await addRemindersAndQuit([REMINDER]);
    const [root, ...descendants] = getWidgetNodes(colorScheme);
    const title = descendants.find(({ props }) => props.text === REMINDER.title);
    expect(root.props.backgroundColor).toBe(colors.card);
    expect(title.props.color).toBe(colors.text);
  });

  test('opens Today from the header and from each row', async () => {
    await addRemindersAndQuit([REMINDER]);
    const action = { clickAction: 'OPEN_URI', clickActionData: { uri: 'hearthday:///' } };
    expect(getWidgetNodes().filter(({ props }) => props.clickAction)).toMatchObject([
      { props: { ...action, accessibilityLabel: 'Today, Mon, May 10' } },
      { props: { ...action, accessibilityLabel: 'Change the filter, 19:00' } },
    ]);
  });

  test('shows the child and the pickup time of a slot', async () => {
    const timetableId = await app.items.add('timetables', { name: 'Mia' });
    const times = { weekday: 1, start: '15:30', end: '16:15', pickupTime: '16:30' };
    await app.items.add('slots', { timetableId, subject: 'Swimming', kind: 'lesson', ...times });
    await moveToBackground();
    expect(getWidgetTexts()).toEqual([
      ...HEADER_TEXTS,
      'Swimming',
      expect.stringContaining('Mia'),
      expect.stringMatching(/pick.*16:30/i),
    ]);
  });

  test('is limited to 20 rows, followed by the remaining count', async () => {
    await addRemindersAndQuit(Array(23).fill(REMINDER));
    expect(getWidgetTexts().filter((text) => text === REMINDER.title)).toHaveLength(20);
    expect(getWidgetTexts().at(-1)).toBe('3 more in the app');
  });
});

describe('the snapshot writer', () => {
  test('draws a change made in the background without a timer', async () => {
    const id = await app.items.add('reminders', REMINDER);
    await moveToBackground();
    await app.agenda.setDone({ kind: 'reminder', id, date: '2027-05-10' }, true);
    await advanceTime(0);
    expect(getWidgetTexts()).toEqual([...HEADER_TEXTS, 'All done for today']);
  });

  test('replaces the snapshot when all records are erased', async () => {
    await app.items.add('reminders', REMINDER);
    await advanceTime();
    await app.records.erase();
    await moveToBackground();
    await runWidgetTask();
    expect(getWidgetTexts()).toEqual([...HEADER_TEXTS, 'Nothing due today']);
  });

  test('keeps the last snapshot when the records fail to load', async () => {
    await addRemindersAndQuit([REMINDER]);
    AsyncStorage.getAllKeys.mockRejectedValueOnce(new Error('Storage read failed'));
    await expect(startPhoneApp()).rejects.toMatchObject({ code: 'storage.readFailed' });
    await moveToBackground();
    expect(await getWidgetTextsAt('2027-05-10T08:30')).toContain(REMINDER.title);
  });

  test('reports a failed write', async () => {
    AsyncStorage.multiSet.mockRejectedValueOnce(new Error('Storage write failed'));
    await moveToBackground();
    expect(app.notices.getState().toast.text).toMatch(/widget couldn’t be updated/);
  });

  test('is disabled in Expo Go', async () => {
    stopPhoneApp();
    isRunningInExpoGo.mockReturnValueOnce(true);
    await startPhoneApp();
    await moveToBackground();
    expect(nativeState.widgetTrees).toBeNull();
  });
});
