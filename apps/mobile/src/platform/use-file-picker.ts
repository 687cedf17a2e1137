import { MAX_UPLOAD_BYTE_COUNT } from '@domain-manager/core/text/upload-limits';
import { usePlatform } from './platform-context';

export interface FileContent {
  name: string;
  bytes: Uint8Array<ArrayBuffer>;
}

interface FilePickerHandlers {
  onPick: (file: FileContent) => void;
  /** Receives text for the user when the file is unreadable or above the upload limit. */
  onError: (message: string) => void;
}

/** Returns the function that opens the system's picker. Cancelling calls neither handler. */
export function useFilePicker({ onPick, onError }: FilePickerHandlers): () => void {
  const { files, monitoring } = usePlatform();

  async function pickFile(): Promise<void> {
    const file = await files.pickFile();
    if (!file) return;
    if (file.byteCount > MAX_UPLOAD_BYTE_COUNT) onError('A file can be at most 50 MB.');
    else onPick({ name: file.name, bytes: await file.readBytes() });
  }

  return () =>
    void pickFile().catch((error: unknown) => {
      monitoring.captureError(error, { source: 'file-picker' });
      onError("We couldn't read this file. Choose it again.");
    });
}
