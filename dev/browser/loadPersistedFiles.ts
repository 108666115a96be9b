import { del, entries, set } from 'idb-keyval';

/** A file map that mirrors every change to IndexedDB. */
class PersistedFileMap extends Map<string, Uint8Array> {
  constructor(storedFiles: [string, Uint8Array][]) {
    super();
    storedFiles.forEach(([uri, bytes]) => super.set(uri, bytes));
  }

  set(uri: string, bytes: Uint8Array): this {
    void set(uri, bytes);
    return super.set(uri, bytes);
  }

  delete(uri: string): boolean {
    void del(uri);
    return super.delete(uri);
  }
}

/** Returns the simulated phone's files, the database among them, as the last visit left them. */
export async function loadPersistedFiles(): Promise<Map<string, Uint8Array>> {
  return new PersistedFileMap(await entries<string, Uint8Array>());
}
