import { listContents, unzip, zip } from 'react-native-zip-archive';

import type { ZipArchiver } from '@/types/files';

/** react-native-zip-archive accepts a `file://` URI, but does not percent-decode it. */
function convertUriToPath(uri: string): string {
  return decodeURIComponent(new URL(uri).pathname);
}

export const deviceZipArchiver: ZipArchiver = {
  async zipDirectory(directoryUri, archiveUri) {
    await zip(convertUriToPath(directoryUri), convertUriToPath(archiveUri));
  },
  async listEntries(archiveUri) {
    const entries = await listContents(convertUriToPath(archiveUri));
    return entries
      .filter(entry => !entry.isDirectory)
      .map(entry => ({ path: entry.path, uncompressedBytes: entry.size }));
  },
  async extractEntries(archiveUri, directoryUri, entryPaths) {
    // `unzip` rejects an empty `entries` list.
    if (entryPaths.length === 0) return;

    await unzip(convertUriToPath(archiveUri), convertUriToPath(directoryUri), {
      entries: entryPaths,
    });
  },
};
