import { describeRow } from '../../../src/i18n/agenda';
import { agendaFor } from '../../../src/rules/agenda';
import { DAY_MS } from '../../../src/utils/days';
import { Cancelled } from '../../../src/utils/refusal';
import { startTestApp } from '../../support/testDevice';

// Monday 10 May 2027, 08:00.
let app;
beforeEach(async () => {
  app = await startTestApp();
});

const rows = () => agendaFor(app.household(), app.time.getState().today, 'UTC');
const titles = () => rows().map((row) => describeRow(row).title);
const remind = (title, start, more) => app.items.add('reminders', { title, start, ...more });

async function addOverdueOil() {
  const vehicleId = await app.car.addVehicle({ name: 'Golf', odometerKm: 50_000 });
  const oil = { name: 'Oil', intervalKm: 10_000, lastDate: '2027-01-01', lastKm: 40_000 };
  await app.car.addServiceItem(vehicleId, oil);
  return app.household().serviceItems[0].id;
}

async function addOneOfEach() {
  await remind('Bins', '2027-05-10T19:00');
  await addOverdueOil();
  await app.pass(35 * DAY_MS);
  await remind('Vitamin D', '2027-05-01T07:30', { repeat: 'daily', category: 'medication' });
  const birthday = { title: 'Mia', date: '2020-06-14', repeatYearly: true, category: 'birthday' };
  await app.items.add('countdowns', birthday);
  await app.items.add('countdowns', { title: 'Trip', date: '2027-06-15' });
  await app.items.add('routines', { name: 'Stretch', weekdays: [1] });
  await app.items.add('routines', { name: 'Swim', weekdays: [2] });
  await app.notes.add({ text: 'Call school\nabout lunch', reminderAt: '2027-06-14T12:00' });
  await app.notes.add({ text: 'Later', reminderAt: '2027-06-15T12:00' });
  const timetableId = await app.items.add('timetables', { name: 'Mia' });
  const slot = { timetableId, kind: 'lesson', start: '10:00', end: '11:00', place: 'Room 4' };
  await app.items.add('slots', {
    ...slot,
    subject: 'Piano',
    weekday: 1,
    pickupTime: '11:10',
    pickupBy: 'Dad',
  });
  await app.items.add('slots', { ...slot, subject: 'Judo', weekday: 2 });
}

test('lists what is due: overdue first, then all day, then by time', async () => {
  await addOneOfEach();
  const lines = rows().map((row) => {
    const { title, detail, pickup } = describeRow(row);
    return [title, detail, pickup].filter(Boolean).join(' | ').replace(/\s/g, ' ');
  });
  expect(lines).toEqual([
    'Bins | Overdue since Mon, May 10',
    'Oil | Golf · Overdue',
    'Mia | D-Day · Turns 7',
    'Update the odometer | Golf · Read 35 days ago',
    'Stretch | Routine',
    'Vitamin D | 7:30 AM · Medication',
    'Piano | Mia · 10:00 AM–11:00 AM · Room 4 | Pickup 11:10 AM by Dad',
    'Call school | 12:00 PM · Note',
  ]);
});

test('a row keeps its place when checked and unchecked, and the others stay as they are', async () => {
  await addOneOfEach();
  const order = titles();
  for (const row of rows().filter(({ checkUrl }) => !checkUrl)) {
    const before = rows();
    await app.agenda.setDone(row, true);
    expect(rows().filter((other) => !before.includes(other))).toMatchObject([
      { key: row.key, done: true },
    ]);
    expect(titles()).toEqual(order);
    await app.agenda.setDone(row, false);
    expect(rows().filter(({ done }) => done)).toEqual([]);
  }
});

test('done is for one occurrence, sets lastDoneAt, and is undone to the time before', async () => {
  await remind('Vitamin D', '2027-05-10T09:00', { repeat: 'daily' });
  await app.agenda.setDone(rows()[0], true);
  await app.pass(DAY_MS);
  expect(rows()).toMatchObject([{ date: '2027-05-11', done: false }]);

  await app.agenda.setDone(rows()[0], true);
  expect(app.household().reminders[0].lastDoneAt).toBe('2027-05-11T08:00:00.000Z');
  await app.agenda.setDone(rows()[0], false);
  expect(app.household().reminders[0].lastDoneAt).toBe('2027-05-10T08:00:00.000Z');
});

test('done marks stay few, and go with their item', async () => {
  const id = await remind('Vitamin D', '2027-05-10T09:00', { repeat: 'daily' });
  for (let day = 10; day < 30; day++) {
    await app.agenda.setDone({ kind: 'reminder', id, date: `2027-05-${day}` }, true);
  }
  expect(app.household().doneMarks[0].marks).toHaveLength(7);
  await app.items.remove('reminders', id);
  expect(app.household().doneMarks).toEqual([]);
});

test('an overdue row stays for the day on which it is checked', async () => {
  await remind('Filter', '2027-05-10T09:00', { repeat: 'monthly' });
  await app.pass(DAY_MS);
  await app.agenda.setDone(rows()[0], true);
  expect(rows()).toMatchObject([{ date: '2027-05-10', overdue: true, done: true }]);
  await app.pass(DAY_MS);
  expect(rows()).toEqual([]);
});

test('a logged service stays checked for the day, and unchecking takes it back', async () => {
  const serviceItemId = await addOverdueOil();
  expect(rows()[0].checkUrl).toContain(serviceItemId);
  await app.car.logService({ serviceItemId, date: '2027-05-10', km: 50_000 });
  expect(rows()).toMatchObject([{ kind: 'service', done: true }]);

  const declined = app.agenda.setDone(rows()[0], false);
  app.notices.getState().question.answer(false);
  await expect(declined).rejects.toBeInstanceOf(Cancelled);
  expect(rows()[0].done).toBe(true);

  const confirmed = app.agenda.setDone(rows()[0], false);
  app.notices.getState().question.answer(true);
  await confirmed;
  expect(rows()).toMatchObject([{ done: false, item: { lastDate: '2027-01-01', lastKm: 40_000 } }]);
});

test('"Make list" copies the unchecked rows into a checklist note', async () => {
  for (const name of ['Read', 'Stretch', 'Tidy', 'Walk']) {
    await app.items.add('routines', { name, weekdays: [1] });
  }
  await app.agenda.setDone(rows()[1], true);
  const id = await app.agenda.makeList();
  expect(app.household().notes).toMatchObject([
    { id, checklist: ['Read', 'Tidy', 'Walk'].map((text) => ({ text, done: false })) },
  ]);
});

test('"Make list" makes no empty note', async () => {
  await expect(app.agenda.makeList()).rejects.toMatchObject({ code: 'agenda.nothingToList' });
});
