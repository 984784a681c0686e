import { getStoredRecords } from './support/browserState.js';
import { TODAY, expect, test } from './support/fixtures.js';
import {
  clickButton,
  fillAndSave,
  fillFields,
  getCard,
  getCheckbox,
  getField,
  getRadio,
} from './support/locators.js';

const GIFTS = [
  { person: 'Aunt Jo', direction: 'received', occasion: 'birthday' },
  { person: 'Priya', direction: 'given', occasion: 'wedding' },
].map((gift) => ({ ...gift, date: TODAY, amount: 50, currency: 'USD' }));

test('Acceptance 6: received gifts of 50 and 30 from one person total 80', async ({ openApp }) => {
  const page = await openApp('/gift');
  await clickButton(page, 'Add gift');
  await fillAndSave(page, { Person: 'Aunt Jo', Amount: '50' });
  await clickButton(page, 'Add gift');
  await fillAndSave(page, { Person: 'Aunt Jo', Amount: '30' });
  await getCheckbox(page, 'By person').click();
  await expect(getCard(page, 'Aunt Jo')).toContainText('Received $80.00');
});

for (const filterLabel of ['Given', 'Wedding']) {
  test(`the "${filterLabel}" filter hides other gifts`, async ({ openApp }) => {
    const page = await openApp('/gift', { household: { gifts: GIFTS } });
    await getRadio(page, filterLabel).click();
    await expect(getCard(page, 'Aunt Jo')).toBeHidden();
    await expect(getCard(page, 'Priya')).toBeVisible();
  });
}

test('a search finds every spacing of a name', async ({ openApp }) => {
  const spacingVariants = ['김민수', '김 민수'].map((person) => ({ ...GIFTS[0], person }));
  const page = await openApp('/gift', { household: { gifts: [...GIFTS, ...spacingVariants] } });
  await fillFields(page, { 'Search by person': '김민수' });
  await expect(getCard(page, 'Priya')).toBeHidden();
  await expect(getCard(page, '김')).toHaveCount(2);
});

test('in Germany "572,69" is 572.69 euros', async ({ openApp }) => {
  const page = await openApp('/gift/form', { locale: 'de-DE' });
  await fillAndSave(page, { Person: 'Oma', Amount: '572,69' });
  await expect
    .poll(() => getStoredRecords(page, 'gifts'))
    .toMatchObject([{ amount: 572.69, currency: 'EUR' }]);
});

test('in the US "572,69" is rejected with an example of the format', async ({ openApp }) => {
  const page = await openApp('/gift/form');
  await fillAndSave(page, { Person: 'Oma', Amount: '572,69' });
  await expect(getField(page, 'Amount')).toHaveAccessibleDescription(/written like 1,234.5/);
});
