import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { FileService } from './platform-services';

export const files: FileService = {
  async pickFile() {
    const asset = (await getDocumentAsync()).assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    return { name: asset.name, byteCount: file.size, readBytes: () => file.bytes() };
  },

  async saveFile({ name, mimeType, content }) {
    // On Android the receiving app reads the file after shareAsync resolves, so it is deleted by the next export.
    const exportDirectory = new Directory(Paths.cache, 'exports');
    if (exportDirectory.exists) exportDirectory.delete();
    exportDirectory.create();
    const file = new File(exportDirectory, name);
    file.write(content);
    await shareAsync(file.uri, { mimeType });
  },
};
