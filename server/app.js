/** Puts the sharing server together. An entry point hands its services in. */
import Fastify from 'fastify';
import { startBackgroundWork } from './background.js';
import { openDatabase } from './db/database.js';
import { migrate } from './db/migrate.js';
import { sendClientError, sendError } from './http/errors.js';
import { addGuards } from './http/guards.js';
import { addHeaders } from './http/headers.js';
import { addInputChecks } from './http/input.js';
import { MAX_BODY_BYTES, RATES, SOCKET_TIMES } from './limits.js';
import { createHub } from './live/hub.js';
import { addSockets } from './live/sockets.js';
import { loggerOptions } from './logging.js';
import { Refusal } from './refusal.js';
import { routes } from './routes/index.js';

/**
 * Migrates the database and returns a Fastify instance that is ready to listen.
 *
 * @param {object} options
 * @param {string} options.databaseUrl
 * @param {import('./services/mailer.js').Mailer} options.mailer
 * @param {import('./services/push.js').PushService} [options.push]
 * @param {string[] | true} [options.allowedOrigins] Web origins that may call; true is any.
 * @param {string[]} [options.trustedProxies] Addresses whose `X-Forwarded-For` is believed.
 */
export async function buildServer({
  databaseUrl,
  mailer,
  push = null,
  allowedOrigins = [],
  trustedProxies,
  logLevel = 'info',
  rates = RATES,
  socketTimes = SOCKET_TIMES,
}) {
  const app = Fastify({
    logger: loggerOptions(logLevel),
    trustProxy: trustedProxies,
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: 60_000,
    return503OnClosing: false,
    frameworkErrors: sendError,
    clientErrorHandler: sendClientError,
  });
  await migrate(databaseUrl, app.log);

  app.decorate('db', openDatabase(databaseUrl, app.log));
  app.decorate('mailer', mailer);
  app.decorate('push', push);
  app.decorate('rates', rates);
  app.decorate('socketTimes', socketTimes);
  app.decorate('hub', createHub(app));

  const stopBackgroundWork = await startBackgroundWork(app, databaseUrl);
  app.addHook('onClose', async () => {
    await stopBackgroundWork();
    await app.db.close();
  });

  app.setErrorHandler(sendError);
  app.setNotFoundHandler((request, reply) => sendError(new Refusal('not_found'), request, reply));
  addInputChecks(app);
  await addSockets(app);
  await addHeaders(app, allowedOrigins);
  await addGuards(app);
  await app.register(routes);
  return app;
}
