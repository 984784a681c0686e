/** Who is calling, and whether they call too often. These rates are counted per process. */
import rateLimit, { normalizeIP } from '@fastify/rate-limit';
import { authenticate } from '../actions/signIn.js';
import { Refusal } from '../refusal.js';

const REMEMBERED_CALLERS = 50_000;

/** The caller's network address. For IPv6 it is the /64, since one line holds all of that. */
export const networkOf = (request) => normalizeIP(request.ip ?? 'gone');

export const bearerTokenOf = (request) =>
  request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1];

/** Who calls, about which timetable. */
export const callerOf = ({ params, session }) => ({
  timetableId: params.id,
  userId: session.userId,
});

/** Adds `app.limitSignInCalls(request)`, and `app.admit(request, token)`, which sets its session. */
export async function addGuards(app) {
  await app.register(rateLimit, { global: false });
  const { requestsByAccount, signInCallsByNetwork } = app.rates;
  const limitAccount = limiter(app, requestsByAccount, ({ session }) => session.userId);

  app.decorateRequest('session', null);
  app.decorate('limitSignInCalls', limiter(app, signInCallsByNetwork, networkOf));
  app.decorate('admit', async (request, token) => {
    request.session = await authenticate(app, token);
    await limitAccount(request);
  });
}

function limiter(app, { max, seconds }, keyGenerator) {
  const timeWindow = seconds * 1_000;
  const count = app.createRateLimit({ max, timeWindow, keyGenerator, cache: REMEMBERED_CALLERS });
  return async (request) => {
    const { isExceeded, ttlInSeconds } = await count(request);
    if (isExceeded) throw new Refusal('slow_down', { retryAfter: ttlInSeconds });
  };
}
