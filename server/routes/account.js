/** The calls about one's own account. */
import { deleteAccount, renameAccount } from '../actions/accounts.js';
import { signOut } from '../actions/signIn.js';
import * as schemas from './schemas.js';

export async function accountRoutes(app) {
  app.post('/auth/signout', { schema: schemas.signOut }, async ({ session, body }, reply) => {
    await signOut(app, session, body);
    reply.code(204);
  });

  app.patch('/account', { schema: schemas.accountName }, ({ session, body }) =>
    renameAccount(app, session.userId, body.name),
  );

  app.delete('/account', async ({ session }, reply) => {
    await deleteAccount(app, session.userId);
    reply.code(204);
  });
}
