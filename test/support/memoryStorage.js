/** The device's key-value storage, in memory. Set `failing.reads` or `failing.writes` to break it. */
export function createMemoryStorage(entries = []) {
  const texts = new Map(entries);
  const failing = { reads: false, writes: false };

  return {
    texts,
    failing,
    async getAllKeys() {
      if (failing.reads) throw new Error('Storage is unreadable');
      return [...texts.keys()];
    },
    multiGet: async (keys) => keys.map((key) => [key, texts.get(key) ?? null]),
    async multiSet(pairs) {
      if (failing.writes) throw new Error('Storage is full');
      pairs.forEach(([key, text]) => texts.set(key, text));
    },
    multiRemove: async (keys) => keys.forEach((key) => texts.delete(key)),
    clear: async () => texts.clear(),
    watch: () => () => {},
  };
}
