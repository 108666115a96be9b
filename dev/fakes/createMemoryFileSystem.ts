import { utf8fromStringLoose, utf8toStringLoose } from '@exodus/bytes/utf8.js';

import { BYTES_PER_MEGABYTE } from '@/constants/limits';
import type { FileSystem } from '@/types/files';

export interface MemoryFileSystem extends FileSystem {
  /** File contents by URI. A directory exists as long as a file's URI starts with it. */
  files: Map<string, Uint8Array>;
  /** A write of more bytes than this fails as on a full disk. */
  freeBytes: number;
  listFileUris(directoryUri: string): string[];
  writeBytes(uri: string, bytes: Uint8Array): void;
}

export function createMemoryFileSystem(files = new Map<string, Uint8Array>()): MemoryFileSystem {
  const fileSystem: MemoryFileSystem = {
    files,
    freeBytes: 4_096 * BYTES_PER_MEGABYTE,
    documentDirectory: 'file:///documents',
    cacheDirectory: 'file:///cache',
    listFileUris: directoryUri =>
      [...files.keys()].filter(uri => uri.startsWith(`${directoryUri}/`)),
    writeBytes(uri, bytes) {
      if (bytes.length > fileSystem.freeBytes) throw new Error(`No space left to write ${uri}`);
      files.set(uri, bytes);
    },
    getFileSize: async uri => files.get(uri)?.length ?? null,
    getFreeBytes: async () => fileSystem.freeBytes,
    async listDirectory(directoryUri) {
      const childNames = fileSystem
        .listFileUris(directoryUri)
        .flatMap(uri => uri.slice(directoryUri.length + 1).split('/', 1));
      return [...new Set(childNames)].map(decodeURIComponent);
    },
    async readBytes(uri, maxBytes) {
      const bytes = files.get(uri);
      if (!bytes) throw new Error(`No file exists at ${uri}`);
      return bytes.subarray(0, maxBytes);
    },
    readText: async uri => utf8toStringLoose(await fileSystem.readBytes(uri)),
    writeText: async (uri, text) => fileSystem.writeBytes(uri, utf8fromStringLoose(text)),
    async copyFile(sourceUri, destinationUri) {
      if (files.has(destinationUri)) throw new Error(`A file exists at ${destinationUri}`);
      fileSystem.writeBytes(destinationUri, await fileSystem.readBytes(sourceUri));
    },
    async moveFile(sourceUri, destinationUri) {
      await fileSystem.copyFile(sourceUri, destinationUri);
      files.delete(sourceUri);
    },
    async deleteFile(uri) {
      files.delete(uri);
    },
    async deleteDirectory(directoryUri) {
      fileSystem.listFileUris(directoryUri).forEach(uri => files.delete(uri));
    },
    getDisplayUri: uri => uri,
  };
  return fileSystem;
}
