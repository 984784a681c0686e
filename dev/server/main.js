/** The development entry point: the real server, with the mail and push stand-ins handed in. */
import { buildServer } from '../../server/app.js';
import { reasonOf } from '../../server/logging.js';
import { serve } from '../../server/serve.js';
import { printingMailer } from './mailer.js';
import { DATABASE_URL, ensureDevelopmentDatabase, postgresAdvice } from './postgres.js';
import { createPushStandIn } from './push.js';

async function start() {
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

// Not a failure: a non-zero exit would end the app's dev server too.
function runWithoutSharing(error) {
  console.error(`${postgresAdvice(error)} Until then the app runs without sharing.`);
}

try {
  await ensureDevelopmentDatabase().then(start, runWithoutSharing);
} catch (error) {
  console.error(`The sharing server can't start: ${reasonOf(error)}.`);
  process.exitCode = 1;
}
