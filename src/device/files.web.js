/** Backup files: out as a download, in through the file dialog. */
import { chooseBrowserFile } from './chooseBrowserFile';

// A browser doesn't say when it has finished reading a download.
const DOWNLOAD_MS = 60_000;

export const files = {
  async share(fileName, text) {
    const href = URL.createObjectURL(new Blob([text], { type: 'application/json' }));
    Object.assign(document.createElement('a'), { href, download: fileName }).click();
    setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_MS);
  },

  pick: () => chooseBrowserFile({ accept: '.json,application/json' }),

  // A download leaves no copy in the app's storage.
  clear: async () => {},
};
