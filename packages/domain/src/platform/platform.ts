export type StorageEntry = [key: string, value: string];

/** The subset of AsyncStorage that the apps use. `multiSet` is one transaction on Android. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  getAllKeys(): Promise<readonly string[]>;
  multiSet(entries: StorageEntry[]): Promise<void>;
  multiRemove(keys: string[]): Promise<void>;
}

/** A boolean condition of the device, such as network connectivity. */
export interface StatusMonitor {
  isActive(): boolean;
  /** Calls `listener` on each change, and returns a function that unsubscribes. */
  subscribe(listener: (isActive: boolean) => void): () => void;
}

export type ErrorLogger = (message: string, error: unknown) => void;

/** A file in a multipart request. React Native's FormData reads it from `uri`. */
export type UploadPart = Blob | { uri: string; name: string; type: string };
