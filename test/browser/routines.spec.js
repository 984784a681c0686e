import { TODAY, expect, test } from './support/fixtures.js';
import { clickButton, fillAndSave, getCard, getCheckbox } from './support/locators.js';

test('Acceptance 7: three checked days give a streak of 3, and 1 after unchecking yesterday', async ({
  openApp,
}) => {
  const page = await openApp('/routine');
  await clickButton(page, 'Add routine');
  await fillAndSave(page, { Name: 'Stretch' });
  for (const day of ['Saturday, May 8', 'Sunday, May 9', 'Monday, May 10']) {
    await getCheckbox(page, `Stretch, ${day}`).click();
  }
  await expect(getCard(page, 'Stretch')).toContainText('Streak 3');

  await getCheckbox(page, 'Stretch, Sunday, May 9').click();
  await expect(getCard(page, 'Stretch')).toContainText('Streak 1');
});

test('renaming a routine keeps its checks', async ({ openApp }) => {
  const page = await openApp('/routine', {
    household: { routines: [{ name: 'Stretch', weekdays: [1], checks: ['2027-05-03', TODAY] }] },
  });
  await getCard(page, 'Stretch').click();
  await fillAndSave(page, { Name: 'Yoga' });
  await expect(getCard(page, 'Yoga')).toContainText('Streak 2');
});
