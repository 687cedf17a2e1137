import type { Biometrics } from './biometrics-types';
import type { Keychain } from './keychain-types';
import type { PushService } from './push-service';

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<string[]>;
}

export interface PickedFile {
  name: string;
  byteCount: number;
  readBytes(): Promise<Uint8Array<ArrayBuffer>>;
}

export interface FileService {
  /** Resolves to null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  pickFiles(): Promise<PickedFile[]>;
  /** Downloads the file in a browser and opens the share sheet on a phone. */
  saveFile(file: {
    name: string;
    mimeType: string;
    content: string | Uint8Array<ArrayBuffer>;
  }): Promise<void>;
  /** Deletes the app's own copies of the files that `saveFile` shared. */
  deleteExports(): Promise<void>;
}

export interface BrowserService {
  /** Opens an in-app browser on a phone and a new tab on web. */
  openUrl(url: string): Promise<void>;
  /** Returns the absolute URL or deep link of an app route, for a hosted page to return to. */
  createReturnUrl(path: string): string;
  /** Opens a hosted page that redirects to `returnUrl`. Resolves when it closes on a phone; replaces the page on web. */
  openHostedPage(url: string, returnUrl: string): Promise<void>;
}

export interface ToastService {
  showSuccess(message: string): void;
  showError(message: string): void;
}

export interface MonitoringService {
  captureError(error: unknown, tags?: Record<string, string>): void;
}

/** Everything that the app needs from the device. Tests inject their own implementation. */
export interface PlatformServices {
  storage: KeyValueStorage;
  keychain: Keychain;
  biometrics: Biometrics;
  push: PushService;
  files: FileService;
  browser: BrowserService;
  toasts: ToastService;
  monitoring: MonitoringService;
  clipboard: { copyText(text: string): Promise<void> };
  network: {
    /** Calls `listener` with the current state and with each change. Returns the unsubscribe function. */
    subscribe(listener: (isConnected: boolean) => void): () => void;
  };
}
