import { readdirSync } from 'node:fs';
import { sep } from 'node:path';
import { screen } from 'expo-router/testing-library';
import { t } from '../../src/i18n';
import { FIXED_SIGN_IN, createMemoryApi } from '../support/memoryApi';
import { startPhoneApp } from '../support/phone/app';
import { seedHousehold } from '../support/phone/household';
import { getCurrentPathname, renderDeepLink, renderRoute } from '../support/phone/screens';

/** Converts a file path in app/, such as "(tabs)/index.js", to its route's pathname. */
function getPathname(filePath) {
  const segments = filePath.replace(/\.js$/, '').split(sep);
  return `/${segments.filter((segment) => segment !== 'index' && !segment.startsWith('(')).join('/')}`;
}

const PATHNAMES = readdirSync('app', { recursive: true })
  .filter((filePath) => filePath.endsWith('.js') && !/(_layout|\+not-found)\.js$/.test(filePath))
  .map(getPathname);

/** Returns the query string that opens `pathname` on a record of `household`, or "". */
function buildQuery(pathname, household) {
  const getFirstId = (kind) => household[kind][0].id;
  const [{ id: serviceItemId, vehicleId }] = household.serviceItems;
  const [{ id: slotId, timetableId, weekday }] = household.slots;
  const queries = {
    '/car/form': { id: vehicleId },
    '/car/item': { vehicleId, id: serviceItemId },
    '/car/log': { vehicleId },
    '/car/odometer': { vehicleId },
    '/car/vehicle': { id: vehicleId },
    '/countdown/form': { id: getFirstId('countdowns') },
    '/gift/form': { id: getFirstId('gifts') },
    '/invite': { id: timetableId },
    '/note/form': { id: household.notes.find((note) => note.photoPath).id },
    '/reminder/form': { id: getFirstId('reminders') },
    '/routine/form': { id: getFirstId('routines') },
    '/timetable/changes': { id: timetableId },
    '/timetable/day': { id: timetableId, weekday },
    '/timetable/form': { id: timetableId },
    '/timetable/slot': { id: timetableId, slotId },
  };
  return new URLSearchParams(queries[pathname]).toString();
}

/** Returns the strings rendered outside <Text>, which a browser displays and a phone does not. */
function findBareStrings(node) {
  if (typeof node === 'string') return [node];
  return node.type === 'Text' ? [] : (node.children ?? []).flatMap(findBareStrings);
}

const consoleError = jest.spyOn(console, 'error');
const consoleWarn = jest.spyOn(console, 'warn');

let app;

beforeEach(async () => {
  consoleError.mockClear();
  consoleWarn.mockClear();
  const { apiUrl, transport } = createMemoryApi();
  app = await startPhoneApp({ apiUrl, transport });
  await seedHousehold(app);
  await app.account.signIn(FIXED_SIGN_IN);
});

test.each(PATHNAMES)('%s renders a full household without errors or warnings', async (pathname) => {
  if (pathname === '/onboarding') await app.settings.update({ role: null });
  await renderRoute(app, `${pathname}?${buildQuery(pathname, app.records.getState())}`);

  expect(getCurrentPathname()).toBe(pathname);
  expect(screen.getAllByRole('heading')[0]).toBeVisible();
  expect(screen.queryByText(t('common.notFoundTitle'))).toBeNull();
  expect(screen.toJSON().flatMap(findBareStrings)).toEqual([]);
  expect(consoleError).not.toHaveBeenCalled();
  expect(consoleWarn).not.toHaveBeenCalled();
});

test('an unknown pathname renders the not-found route', async () => {
  await renderRoute(app, '/unknown');
  expect(screen.getByText(t('common.notFoundTitle'))).toBeVisible();
});

test('the widget’s link opens Today', async () => {
  await renderDeepLink(app, 'hearthday:///');
  expect(screen.getByRole('heading', { name: 'Today' })).toBeVisible();
});
