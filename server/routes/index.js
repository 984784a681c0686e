/** Every route, and which of them need a bearer token. */
import { bearerTokenOf } from '../http/guards.js';
import { accountRoutes } from './account.js';
import { healthRoutes } from './health.js';
import { liveRoutes } from './live.js';
import { memberRoutes } from './members.js';
import { signInRoutes } from './signIn.js';
import { timetableRoutes } from './timetables.js';

export async function routes(app) {
  app.register(healthRoutes);
  app.register(signInRoutes);
  app.register(liveRoutes);
  app.register(signedInRoutes);
}

async function signedInRoutes(app) {
  app.addHook('onRequest', (request) => app.admit(request, bearerTokenOf(request)));
  app.register(accountRoutes);
  app.register(timetableRoutes);
  app.register(memberRoutes);
}
