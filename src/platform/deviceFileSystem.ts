import { Directory, File, FileMode, Paths } from 'expo-file-system';

import type { FileSystem } from '@/types/files';

/** Matches the last character of `file:///data/cache/`. */
const TRAILING_SLASH_PATTERN = /\/$/;

/** Creates the parent directories of `uri`, but not the file that it returns. */
function prepareDestination(uri: string): File {
  const file = new File(uri);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

function readFirstBytes(file: File, byteCount: number): Uint8Array {
  const fileHandle = file.open(FileMode.ReadOnly);
  try {
    return fileHandle.readBytes(byteCount);
  } finally {
    fileHandle.close();
  }
}

function deleteEntryIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

// Methods are async so that expo-file-system's synchronous exceptions become rejections.
export const deviceFileSystem: FileSystem = {
  documentDirectory: Paths.document.uri.replace(TRAILING_SLASH_PATTERN, ''),
  cacheDirectory: Paths.cache.uri.replace(TRAILING_SLASH_PATTERN, ''),
  async getFileSize(uri) {
    const file = new File(uri);
    return file.exists ? file.size : null;
  },
  async getFreeBytes() {
    return Paths.availableDiskSpace;
  },
  async listDirectory(uri) {
    const directory = new Directory(uri);
    return directory.exists ? directory.list().map(entry => entry.name) : [];
  },
  async readBytes(uri, maxBytes) {
    const file = new File(uri);
    return maxBytes === undefined ? file.bytes() : readFirstBytes(file, maxBytes);
  },
  async readText(uri) {
    return new File(uri).text();
  },
  async writeText(uri, text) {
    prepareDestination(uri).write(text);
  },
  async copyFile(sourceUri, destinationUri) {
    await new File(sourceUri).copy(prepareDestination(destinationUri));
  },
  async moveFile(sourceUri, destinationUri) {
    await new File(sourceUri).move(prepareDestination(destinationUri));
  },
  async deleteFile(uri) {
    deleteEntryIfPresent(new File(uri));
  },
  async deleteDirectory(uri) {
    deleteEntryIfPresent(new Directory(uri));
  },
  getDisplayUri: uri => uri,
};
