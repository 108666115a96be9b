/** Every location is a URI, and directory URIs have no trailing slash. */
export interface FileSystem {
  documentDirectory: string;
  cacheDirectory: string;
  /** Returns null when there is no file at `uri`. */
  getFileSize(uri: string): Promise<number | null>;
  getFreeBytes(): Promise<number>;
  /** Returns the names of the direct children; an empty list for a missing directory. */
  listDirectory(uri: string): Promise<string[]>;
  /** Reads the whole file, or only its first `maxBytes`. */
  readBytes(uri: string, maxBytes?: number): Promise<Uint8Array>;
  /** Decodes as UTF-8. */
  readText(uri: string): Promise<string>;
  /** Encodes as UTF-8 and creates parent directories. */
  writeText(uri: string, text: string): Promise<void>;
  /** Creates parent directories. Rejects when `destinationUri` exists. */
  copyFile(sourceUri: string, destinationUri: string): Promise<void>;
  /** Creates parent directories. Rejects when `destinationUri` exists. */
  moveFile(sourceUri: string, destinationUri: string): Promise<void>;
  /** Does nothing when the file is missing. */
  deleteFile(uri: string): Promise<void>;
  /** Deletes recursively. Does nothing when the directory is missing. */
  deleteDirectory(uri: string): Promise<void>;
  /** Returns a URI from which an image component can load the file at `uri`. */
  getDisplayUri(uri: string): string;
}

export interface ZipEntry {
  path: string;
  /** The size that the archive declares, which extraction does not enforce. */
  uncompressedBytes: number;
}

export interface ZipArchiver {
  /** Zips the contents of `directoryUri` into the new file `archiveUri`, whose parent must exist. */
  zipDirectory(directoryUri: string, archiveUri: string): Promise<void>;
  /** Lists files, not directories, without extracting. Rejects when the archive is unreadable. */
  listEntries(archiveUri: string): Promise<ZipEntry[]>;
  /** Extracts only `entryPaths`. Rejects on a CRC mismatch, and can then leave partial output. */
  extractEntries(archiveUri: string, directoryUri: string, entryPaths: string[]): Promise<void>;
}

export interface PickedFile {
  /** Can be a `content://` URI, for which only `copyFile` and `getFileSize` always work. */
  uri: string;
  name: string;
  mime: string | null;
  /** Null when the provider reports no size. */
  bytes: number | null;
}

/** Each picker resolves to an empty list when the user cancels. */
export interface FilePickers {
  pickImages(): Promise<PickedFile[]>;
  pickDocuments(options: { multiple: boolean }): Promise<PickedFile[]>;
  requestCameraPermission(): Promise<boolean>;
  takePhoto(): Promise<PickedFile[]>;
}
