import { getDocumentAsync } from 'expo-document-picker';
import type { Documents } from '@/services/data';

/** Safari reads the address only after she has agreed to the download. */
const KEEP_URL_MS = 60_000;

export function deviceDocuments(): Documents {
  return {
    share({ name, mimeType, text }) {
      const link = document.createElement('a');
      link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
      link.download = name;
      link.click();
      setTimeout(() => URL.revokeObjectURL(link.href), KEEP_URL_MS);
      return Promise.resolve();
    },
    async pick() {
      const { assets } = await getDocumentAsync({ base64: false });
      const file = assets?.[0]?.file;
      return file ? { bytes: file.size, text: () => file.text() } : null;
    },
  };
}
