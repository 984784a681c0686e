/**
 * Stores the token together with its uid. The token store and the records are written separately,
 * so without the uid a crash could pair one account's queue with another account's token.
 */

export const writeCredentials = (tokenStore, { uid, token }) => tokenStore.write(`${uid} ${token}`);

/** Resolves to `{uid, token}`, or null if no token is stored. */
export async function readCredentials(tokenStore) {
  const [uid, token] = (await tokenStore.read())?.split(' ') ?? [];
  return token ? { uid, token } : null;
}
