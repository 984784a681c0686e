/** The entry point of a test's server: the real one, with an outbox that the test can read. */
import { EventEmitter, once } from 'node:events';
import { createPushStandIn } from '../../dev/server/push.js';
import { buildServer } from '../../server/app.js';
import { RATES, SOCKET_TIMES } from '../../server/limits.js';
import { serve } from '../../server/serve.js';

const { unlimited, socketTimes, brokenPush, logLevel = 'error' } = JSON.parse(process.argv[2]);

const raisedRates = Object.fromEntries(
  Object.entries(RATES).map(([name, rate]) => [name, { ...rate, max: 1e9 }]),
);

const latestCodes = new Map();
const outbox = new EventEmitter();
const push = createPushStandIn();

const app = await buildServer({
  databaseUrl: process.env.DATABASE_URL,
  mailer: {
    async sendSignInCode(email, code) {
      latestCodes.set(email, code);
      outbox.emit(email);
    },
  },
  push: brokenPush ? { notifyMembers: () => Promise.reject(new Error('push is down')) } : push,
  allowedOrigins: true,
  trustedProxies: ['loopback'],
  logLevel,
  rates: unlimited ? raisedRates : RATES,
  socketTimes: { ...SOCKET_TIMES, ...socketTimes },
});
await app.register(push.routes);

app.post('/test/latest-code', async ({ body: { email } }) => {
  if (!latestCodes.has(email)) await once(outbox, email, { signal: AbortSignal.timeout(10_000) });
  return { code: latestCodes.get(email) };
});

app.get('/test/peak-memory', () => ({ bytes: process.resourceUsage().maxRSS * 1024 }));

process.send(await serve(app, { host: '127.0.0.1', port: 0 }));
// Never outlive the test, and never be kept alive by it.
process.on('disconnect', () => process.exit());
process.channel.unref();
