/** The development entry point: the real server, with the mail and push stand-ins handed in. */
import { setTimeout as sleep } from 'node:timers/promises';
import { buildServer } from '../../server/app.js';
import { reasonOf } from '../../server/logging.js';
import { serve } from '../../server/serve.js';
import { printingMailer } from './mailer.js';
import { DATABASE_URL, ensureDevelopmentDatabase, postgresAdvice } from './postgres.js';
import { createPushStandIn } from './push.js';

const RETRY_INTERVAL_MS = 2_000;

/** Retries instead of exiting, because `npm run dev` stops the app when this process exits. */
async function waitForDatabase() {
  for (let attempt = 1; ; attempt += 1) {
    try {
      await ensureDevelopmentDatabase();
      return;
    } catch (error) {
      if (attempt === 1) {
        console.error(`${postgresAdvice(error)} Until then the app runs without sharing.`);
      }
      await sleep(RETRY_INTERVAL_MS);
    }
  }
}

async function startServer() {
  const push = createPushStandIn();
  const app = await buildServer({
    databaseUrl: DATABASE_URL,
    mailer: printingMailer,
    push,
    allowedOrigins: true,
    logLevel: 'warn',
  });
  await app.register(push.routes);
  // Every interface, so that a phone on the same network reaches it.
  await serve(app, { host: process.env.HOST || '0.0.0.0', port: Number(process.env.PORT || 4000) });
  const { port } = app.server.address();
  console.log(`Sharing server on http://localhost:${port}. Sign-in codes are printed here.`);
}

try {
  await waitForDatabase();
  await startServer();
} catch (error) {
  console.error(`The sharing server can't start: ${reasonOf(error)}.`);
  process.exitCode = 1;
}
