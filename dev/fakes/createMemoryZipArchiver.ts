import { unzipSync, zipSync } from 'fflate';

import type { ZipArchiver, ZipEntry } from '@/types/files';

import type { MemoryFileSystem } from './createMemoryFileSystem';

/** Reads and writes real zip files in `fileSystem`. */
export function createMemoryZipArchiver(fileSystem: MemoryFileSystem): ZipArchiver {
  return {
    async zipDirectory(directoryUri, archiveUri) {
      const bytesByPath: Record<string, Uint8Array> = {};
      for (const uri of fileSystem.listFileUris(directoryUri)) {
        const path = decodeURIComponent(uri.slice(directoryUri.length + 1));
        bytesByPath[path] = new Uint8Array(await fileSystem.readBytes(uri));
      }
      fileSystem.writeBytes(archiveUri, zipSync(bytesByPath, { level: 1 }));
    },
    async listEntries(archiveUri) {
      const entries: ZipEntry[] = [];
      unzipSync(await fileSystem.readBytes(archiveUri), {
        filter: ({ name, originalSize }) => {
          if (!name.endsWith('/')) entries.push({ path: name, uncompressedBytes: originalSize });
          return false;
        },
      });
      return entries;
    },
    async extractEntries(archiveUri, directoryUri, entryPaths) {
      const selectedPaths = new Set(entryPaths);
      const bytesByPath = unzipSync(await fileSystem.readBytes(archiveUri), {
        filter: ({ name }) => selectedPaths.has(name),
      });
      for (const [path, bytes] of Object.entries(bytesByPath)) {
        const encodedPath = path.split('/').map(encodeURIComponent).join('/');
        fileSystem.writeBytes(`${directoryUri}/${encodedPath}`, bytes);
      }
    },
  };
}
