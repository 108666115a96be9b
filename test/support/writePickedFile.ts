import type { PickedFile } from '@/types/files';

import type { TestDevice } from './createTestDevice';

/** Writes a file outside the app's storage, and returns it as a picker would. */
export function writePickedFile(device: TestDevice, name: string, byteCount = 8): PickedFile {
  const uri = `content://documents/${encodeURIComponent(name)}`;
  device.fileSystem.writeBytes(uri, new Uint8Array(byteCount));
  return { uri, name, mime: null, bytes: byteCount };
}
