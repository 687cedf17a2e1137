import { getDocumentAsync } from 'expo-document-picker';
import type { FileService, PickedFile } from './platform-services';

const OBJECT_URL_LIFETIME_MS = 60_000;

async function pickDocuments(options: { multiple: boolean }): Promise<PickedFile[]> {
  const { assets } = await getDocumentAsync({ ...options, base64: false });
  return (assets ?? [])
    .flatMap(({ file }) => file ?? [])
    .map((file) => ({
      name: file.name,
      byteCount: file.size,
      readBytes: async () => new Uint8Array(await file.arrayBuffer()),
    }));
}

export const files: FileService = {
  pickFile: async () => (await pickDocuments({ multiple: false }))[0] ?? null,
  pickFiles: () => pickDocuments({ multiple: true }),

  async saveFile({ name, mimeType, content }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
    link.download = name;
    link.click();
    setTimeout(() => URL.revokeObjectURL(link.href), OBJECT_URL_LIFETIME_MS);
  },

  // A download leaves no copy in the app.
  deleteExports: () => Promise.resolve(),
};
