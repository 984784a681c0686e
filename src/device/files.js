/** Backup files: out through the share sheet, in through the document picker. */
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { ensureCacheDirectory } from './cacheDirectory';

// Exported and picked backups stay in one directory, so that `clear` can delete them.
const getBackupDirectory = () => ensureCacheDirectory('backups');

export const files = {
  /** The file is kept until the next export: the receiving app may read it after this resolves. */
  async share(fileName, text) {
    await files.clear();
    const file = new File(getBackupDirectory(), fileName);
    file.write(text);
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  },

  async pick() {
    // No MIME filter: mail and cloud apps often report JSON as application/octet-stream.
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
    if (!assets) return null;
    const file = new File(getBackupDirectory(), 'picked.json');
    await new File(assets[0].uri).move(file, { overwrite: true });
    return file;
  },

  clear: async () => getBackupDirectory().delete(),
};
