import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** Deletes the directory after the synchronous `callback` returns or throws. */
export function runInTemporaryDirectory(callback: (directory: string) => void): void {
  const directory = mkdtempSync(path.join(tmpdir(), 'knackmark-'));
  try {
    callback(directory);
  } finally {
    rmSync(directory, { recursive: true, force: true });
  }
}
