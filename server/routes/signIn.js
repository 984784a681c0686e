/** The calls that lead to a token. */
import { mailSignInCode, signIn } from '../actions/signIn.js';
import { networkOf } from '../http/guards.js';
import * as schemas from './schemas.js';

export async function signInRoutes(app) {
  app.addHook('onRequest', app.limitSignInCalls);

  app.post('/auth/code', { schema: schemas.codeRequest }, async (request, reply) => {
    await mailSignInCode(app, { email: request.body.email, network: networkOf(request) });
    reply.code(204);
  });

  app.post('/auth/signin', { schema: schemas.signIn }, ({ body }) => signIn(app, body));
}
