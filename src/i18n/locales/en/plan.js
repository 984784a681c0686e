export const plan = {
  unavailable: 'Purchases aren’t available in this build.',
  storeFailed: 'The store didn’t answer. Check your connection and try again.',
  purchaseFailed: 'The purchase didn’t go through, and nothing has changed.',
  nothingToRestore: 'The store has no current subscription for this account.',
};
