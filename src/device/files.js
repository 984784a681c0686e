/** Backup files: out through the share sheet, in through the document picker. */
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export const files = {
  async share(fileName, text) {
    const file = new File(Paths.cache, fileName);
    file.write(text);
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  },

  async pick() {
    // Any type: mail and cloud apps often hand a JSON file over as plain bytes.
    const { assets } = await getDocumentAsync();
    return assets ? new File(assets[0].uri) : null;
  },
};
