/** The subset of AsyncStorage that the app uses. */
export interface KeyValueStorage {
  getAllKeys: () => Promise<readonly string[]>;
  multiGet: (keys: string[]) => Promise<readonly (readonly [string, string | null])[]>;
  /** Not atomic: after a failure, any subset of `entries` may be stored. */
  multiSet: (entries: [string, string][]) => Promise<void>;
  multiRemove: (keys: string[]) => Promise<void>;
}

export interface FileDigest {
  byteCount: number;
  sha256: string;
}

/** A `path` is relative to the document directory, whose absolute location can change between launches. */
export interface FileStore {
  /** Returns the current URI of the file at `path`, or null if there is none. */
  findUri: (path: string) => Promise<string | null>;
  /** Copies `sourceUri` to `path` and returns the URI of the copy. */
  copyFile: (sourceUri: string, path: string) => Promise<string>;
  /** Creates or replaces the file at `path` and returns its URI. */
  writeFile: (path: string, content: string, encoding: 'utf8' | 'base64') => Promise<string>;
  readBytes: (uri: string) => Promise<Uint8Array>;
  readBase64: (uri: string) => Promise<string>;
  computeDigest: (uri: string) => Promise<FileDigest>;
  /** Sends the file as the body of a PUT request and returns the HTTP status. */
  uploadFile: (uri: string, url: string, contentType: string) => Promise<number>;
  /** Returns the URI of the file. An interrupted download leaves no file at `path`. */
  downloadFile: (url: string, path: string) => Promise<string>;
  deleteFile: (path: string) => Promise<void>;
  deleteDirectory: (path: string) => Promise<void>;
}
