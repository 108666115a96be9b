import { ATTACHMENT_DIRECTORY } from '@/constants/directories';
import type { FileSystem } from '@/types/files';

import { resolveFileType } from './fileTypes';

export function getAttachmentUri(fileSystem: FileSystem, localPath: string): string {
  return `${fileSystem.documentDirectory}/${localPath}`;
}

/**
 * Returns the `localPath` for a generated `id`. It always has an extension, from which the iOS
 * share menu and photo library infer the file's type.
 */
export function buildAttachmentPath(id: string, fileName: string, mime: string | null): string {
  return `${ATTACHMENT_DIRECTORY}/${id}.${resolveFileType(fileName, mime).extension}`;
}
