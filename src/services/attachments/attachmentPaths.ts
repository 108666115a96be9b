import type { FileSystem } from '@/types/files';

export function getAttachmentUri(fileSystem: FileSystem, localPath: string): string {
  return `${fileSystem.documentDirectory}/${localPath}`;
}
