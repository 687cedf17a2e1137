import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { FileService, PickedFile } from './platform-services';

async function pickDocuments(options: { multiple: boolean }): Promise<PickedFile[]> {
  const { assets } = await getDocumentAsync({ ...options, copyToCacheDirectory: true });
  return (assets ?? []).map(({ name, uri }) => {
    const file = new File(uri);
    let content: ReturnType<PickedFile['readBytes']> | undefined;
    return {
      name,
      byteCount: file.size,
      // `uri` is the picker's copy in the app's cache, and can contain auth codes.
      readBytes: () => (content ??= file.bytes().finally(() => file.delete())),
    };
  });
}

function getExportDirectory(): Directory {
  return new Directory(Paths.cache, 'exports');
}

async function deleteExports(): Promise<void> {
  const exportDirectory = getExportDirectory();
  if (exportDirectory.exists) exportDirectory.delete();
}

export const files: FileService = {
  pickFile: async () => (await pickDocuments({ multiple: false }))[0] ?? null,
  pickFiles: () => pickDocuments({ multiple: true }),

  async saveFile({ name, mimeType, content }) {
    // On Android the receiving app reads the file after shareAsync resolves, so it is deleted by the next export.
    await deleteExports();
    const exportDirectory = getExportDirectory();
    exportDirectory.create();
    const file = new File(exportDirectory, name);
    file.write(content);
    await shareAsync(file.uri, { mimeType });
  },

  deleteExports,
};
