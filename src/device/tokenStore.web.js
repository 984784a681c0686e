/** The session token. A browser has no keychain, so it lies beside the records. */
const KEY = 'hearthday-token';

export const tokenStore = {
  read: async () => localStorage.getItem(KEY),
  write: async (token) => localStorage.setItem(KEY, token),
  clear: async () => localStorage.removeItem(KEY),
};
