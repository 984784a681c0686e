import { getStoredRecords } from './support/browserState.js';
import { expect, test } from './support/fixtures.js';
import {
  PIANO_SLOT,
  createSampleHousehold,
  createTimetableHousehold,
} from './support/households.js';
import {
  clickButton,
  clickDialogButton,
  fillAndSave,
  getCard,
  getCheckbox,
  getField,
  getHeading,
  getRadio,
  getText,
} from './support/locators.js';

const openTimetable = (openApp, slots) =>
  openApp('/timetable', { household: createTimetableHousehold(slots) });

async function openTimetableOption(page, optionName) {
  await clickButton(page, 'Timetable options');
  await clickDialogButton(page, optionName);
}

test('adding a timetable selects it', async ({ openApp }) => {
  const page = await openTimetable(openApp);
  await openTimetableOption(page, 'Add timetable');
  await fillAndSave(page, { 'Child’s name': 'Noah' });
  await expect(getRadio(page, 'Noah')).toBeChecked();
});

test('the header switches between children', async ({ openApp }) => {
  const page = await openApp('/timetable', { household: createSampleHousehold() });
  await getRadio(page, 'Noah').click();
  await expect(getCard(page, 'Judo')).toBeVisible();
  await expect(getCard(page, 'Piano')).toBeHidden();
});

test('a timetable can be renamed', async ({ openApp }) => {
  const page = await openTimetable(openApp);
  await openTimetableOption(page, 'Edit timetable');
  await fillAndSave(page, { 'Child’s name': 'Amelia' });
  await expect(getRadio(page, 'Amelia')).toBeChecked();
});

test('deleting a timetable deletes its slots', async ({ openApp }) => {
  const page = await openTimetable(openApp);
  await openTimetableOption(page, 'Edit timetable');
  await clickButton(page, 'Delete');
  await clickDialogButton(page, 'Delete');
  await expect(getHeading(page, 'No timetable yet')).toBeVisible();
  expect(await getStoredRecords(page, 'slots')).toEqual([]);
});

test('tapping an empty cell starts a slot at its weekday and hour', async ({ openApp }) => {
  const page = await openTimetable(openApp);
  await clickButton(page, 'Add a slot on Wednesday at 1:00 PM');
  await expect(getCheckbox(page, 'Wednesday')).toBeChecked();
  await expect(getField(page, 'Start')).toHaveValue('13:00');
  await expect(getField(page, 'End')).toHaveValue('14:00');
});

test('a new slot is added on each selected weekday', async ({ openApp }) => {
  const page = await openTimetable(openApp, []);
  await clickButton(page, 'Add slot');
  for (const day of ['Monday', 'Wednesday', 'Friday']) await getCheckbox(page, day).click();
  await fillAndSave(page, { Subject: 'Maths' });
  await expect(getCard(page, 'Maths, School')).toHaveCount(3);
});

test('an earlier place is suggested', async ({ openApp }) => {
  const page = await openTimetable(openApp);
  await clickButton(page, 'Add slot');
  await clickButton(page, 'Room 4');
  await expect(getField(page, 'Place')).toHaveValue('Room 4');
});

test('an end before the start is rejected', async ({ openApp }) => {
  const page = await openTimetable(openApp);
  await getCard(page, 'Piano').click();
  await fillAndSave(page, { End: '14:00' });
  await expect(getField(page, 'End')).toHaveAccessibleDescription(
    'The end must be after the start.',
  );
});

test('the grid shows a changed pickup time', async ({ openApp }) => {
  const page = await openTimetable(openApp);
  await getCard(page, 'Piano').click();
  await fillAndSave(page, { 'Pickup time': '16:45' });
  await expect(getCard(page, 'Piano,')).toContainText('4:45');
});

test('each of two overlapping slots can be opened', async ({ openApp }) => {
  const page = await openTimetable(openApp, [PIANO_SLOT, { ...PIANO_SLOT, subject: 'Choir' }]);
  for (const subject of ['Piano', 'Choir']) {
    await getCard(page, `${subject},`).click();
    await expect(getField(page, 'Subject')).toHaveValue(subject);
    await clickButton(page, 'Back');
  }
});

test('a day heading opens that day as a list', async ({ openApp }) => {
  const page = await openTimetable(openApp);
  await clickButton(page, 'Monday, today');
  await expect(getHeading(page, 'Mia’s Monday')).toBeVisible();
  await expect(getCard(page, 'Piano')).toContainText('3:00 PM–4:00 PM · Lesson · Room 4');
});

test('without a server address, Share explains why it is unavailable', async ({ openApp }) => {
  const page = await openTimetable(openApp);
  await clickButton(page, 'Share');
  await expect(getText(page, 'has no sharing server')).toBeVisible();
});
