import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { Documents, TextFile } from '@/services/data';

const SHARED_FOLDER = 'shared';
/** Where expo-document-picker copies the file that she picks. */
const PICKED_FOLDER = 'DocumentPicker';

const APPLE_TYPES: Record<TextFile['mimeType'], string> = {
  'application/json': 'public.json',
  'text/csv': 'public.comma-separated-values-text',
};

export function deviceDocuments(): Documents {
  return {
    async share({ name, mimeType, text }) {
      // The file has to outlast the share sheet: on Android the app she chose reads it afterwards.
      const file = new File(Paths.cache, SHARED_FOLDER, name);
      file.create({ intermediates: true, overwrite: true });
      file.write(text);
      await shareAsync(file.uri, { mimeType, UTI: APPLE_TYPES[mimeType] });
    },
    async pick() {
      // No filter by type: drives and messengers often hand a JSON file back as plain bytes.
      const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
      if (!assets?.[0]) return null;
      const file = new File(assets[0].uri);
      return { bytes: file.size, text: () => file.text() };
    },
    removeCopies() {
      for (const name of [SHARED_FOLDER, PICKED_FOLDER]) {
        const folder = new Directory(Paths.cache, name);
        if (folder.exists) folder.delete();
      }
    },
  };
}
