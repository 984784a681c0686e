import { startTestApp } from '../../support/testDevice';

let app;
let id;
beforeEach(async () => {
  app = await startTestApp();
  id = await app.items.add('routines', { name: 'Stretch', weekdays: [1, 2] });
  await Promise.all(
    ['2027-05-10', '2027-05-04'].map((day) => app.routines.setChecked(id, day, true)),
  );
});

test.each(['2027-05-03', '2027-05-11'])('%s is outside the last seven days', async (day) => {
  await expect(app.routines.setChecked(id, day, true)).rejects.toMatchObject({
    code: 'routines.dayOutOfReach',
  });
});

test('new weekdays keep the checks and the best streak, after a restart too', async () => {
  await app.routines.update(id, { name: 'Yoga', weekdays: [1, 2, 3] });
  const restarted = await startTestApp(app.device);
  await restarted.routines.setChecked(id, '2027-05-10', false);
  expect(restarted.household().routines).toMatchObject([
    { name: 'Yoga', checks: ['2027-05-04'], bestStreak: 2 },
  ]);
});
