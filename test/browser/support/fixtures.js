import { test as baseTest, expect } from '@playwright/test';
import { startStaticServer } from '../../support/staticSite.js';
import { buildStorageState } from '../../support/storedHousehold.js';

/** The default browser clock: Monday 10 May 2027, 08:00 in the context's time zone. */
export const TODAY = '2027-05-10';
const DEFAULT_START_TIME = `${TODAY}T08:00:00-07:00`;

// Chromium logs these itself for every 4xx response and every request made offline.
const NETWORK_LOG_PATTERN = /^Failed to load resource|^WebSocket connection/;

/** Runs in the page before the app: passes `overrides` to the dev entry and logs notifications. */
function initializePage(overrides) {
  globalThis.hearthdayOverrides = overrides;
  globalThis.notificationLog = [];
  globalThis.Notification = class extends Notification {
    constructor(...args) {
      super(...args);
      globalThis.notificationLog.push(this);
    }
  };
}

function collectConsoleErrors(context, consoleErrors) {
  context.on('weberror', (webError) => consoleErrors.push(webError.error().stack));
  context.on('console', (message) => {
    const isError = ['error', 'warning'].includes(message.type());
    if (isError && !NETWORK_LOG_PATTERN.test(message.text())) consoleErrors.push(message.text());
  });
}

export const test = baseTest.extend({
  webServer: [
    async ({}, provideFixture) => {
      const webServer = await startStaticServer('dev/dist');
      await provideFixture(webServer);
      webServer.stop();
    },
    { scope: 'worker' },
  ],

  /**
   * `openApp(path, options)` opens `path` in a new browser context and returns its page. A console
   * error or warning in that context fails the test.
   * - `household`: the stored records, an array per kind.
   * - `startTime`: the clock's initial value, or null for the system clock.
   * - `overrides`: replaces the dev entry's arguments to `start`.
   * - `beforeLoad(page)`: runs before the navigation.
   * Other options are passed to `browser.newContext`.
   */
  openApp: async ({ browser, webServer }, provideFixture) => {
    const contexts = [];
    const consoleErrors = [];

    async function openApp(path, options = {}) {
      const {
        household,
        startTime = DEFAULT_START_TIME,
        overrides,
        beforeLoad,
        ...contextOptions
      } = options;
      const storageState = buildStorageState(webServer.url, household);
      const context = await browser.newContext({
        baseURL: webServer.url,
        storageState,
        ...contextOptions,
      });
      contexts.push(context);
      collectConsoleErrors(context, consoleErrors);
      await context.addInitScript(initializePage, { apiUrl: null, ...overrides });
      if (startTime) await context.clock.install({ time: startTime });

      const page = await context.newPage();
      await beforeLoad?.(page);
      await page.goto(path);
      return page;
    }

    await provideFixture(openApp);
    await Promise.all(contexts.map((context) => context.close()));
    expect(consoleErrors).toEqual([]);
  },
});

export { expect };
