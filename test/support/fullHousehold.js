/** Gives an app one record of every kind, as its services store them, with a photo and a mark. */
export async function fillHousehold(app) {
  const { today } = app.time.getState();
  await app.settings.update({ role: 'owner', countdownTime: '07:30' });
  await app.items.add('countdowns', {
    title: 'Zoë’s 생일 🎂',
    date: '2020-02-29',
    repeatYearly: true,
    remindDaysBefore: 3,
  });
  const id = await app.items.add('reminders', {
    title: 'Vitamin D',
    start: `${today}T09:00`,
    repeat: 'daily',
  });
  await app.agenda.setDone({ kind: 'reminder', id, date: today }, true);

  const timetableId = await app.items.add('timetables', { name: 'Mia' });
  const piano = { subject: 'Piano', kind: 'lesson', weekday: 1, start: '16:00', end: '17:00' };
  await app.items.add('slots', { ...piano, timetableId });

  const vehicleId = await app.car.addVehicle({ name: 'Golf', odometerKm: 50_000 });
  const oil = { name: 'Oil', intervalKm: 10_000, lastDate: today, lastKm: 45_000 };
  await app.car.addServiceItem(vehicleId, oil);

  const gift = { direction: 'received', person: 'Ana', amount: 572.69, currency: 'EUR' };
  await app.items.add('gifts', { ...gift, date: today });
  const routineId = await app.items.add('routines', { name: 'Stretch', weekdays: [1, 2, 3] });
  await app.routines.setChecked(routineId, today, true);
  await app.notes.add({ text: 'Permission slip', pickedUri: 'picked:slip' });
}
