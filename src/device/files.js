/** Backup files: out through the share sheet, in through the document picker. */
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

const getExportDirectory = () => new Directory(Paths.cache, 'exports');

async function deleteExports() {
  const directory = getExportDirectory();
  if (directory.exists) directory.delete();
}

export const files = {
  /** The file is kept until the next export: the receiving app may read it after this resolves. */
  async share(fileName, text) {
    await deleteExports();
    const file = new File(getExportDirectory(), fileName);
    file.create({ intermediates: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  },

  async pick() {
    // Any type: mail and cloud apps often hand a JSON file over as plain bytes.
    const { assets } = await getDocumentAsync();
    return assets ? new File(assets[0].uri) : null;
  },

  clear: deleteExports,
};
