import { getDocumentAsync } from 'expo-document-picker';

import type { PlatformAdapters } from '@/platform/PlatformAdapters';
import type { PickedFile } from '@/types/files';
import type { FakeAdapters } from '@dev/fakes/createFakeAdapters';

type FileAdapters = Pick<PlatformAdapters, 'fileSystem' | 'pickers' | 'shareMenu'>;

/** Connects the in-memory files to the browser's file dialog, downloads and images. */
export function createBrowserFileAdapters({
  fileSystem,
  pickers,
  generateId,
}: FakeAdapters): FileAdapters {
  const objectUrlsByUri = new Map<string, string>();

  function getObjectUrl(uri: string): string {
    const bytes = fileSystem.files.get(uri);
    if (!bytes) return 'data:,';

    const objectUrl = objectUrlsByUri.get(uri) ?? URL.createObjectURL(new Blob([bytes.slice()]));
    objectUrlsByUri.set(uri, objectUrl);
    return objectUrl;
  }

  async function importFile(file: File): Promise<PickedFile> {
    const uri = `${fileSystem.cacheDirectory}/picked/${generateId()}`;
    fileSystem.writeBytes(uri, new Uint8Array(await file.arrayBuffer()));
    return { uri, name: file.name, mime: file.type || null, bytes: file.size };
  }

  async function pickFiles(type: string, multiple: boolean): Promise<PickedFile[]> {
    const { output } = await getDocumentAsync({ type, multiple, base64: false });
    return Promise.all(Array.from(output ?? [], importFile));
  }

  return {
    fileSystem: { ...fileSystem, getDisplayUri: getObjectUrl },
    pickers: {
      ...pickers,
      pickImages: () => pickFiles('image/*', true),
      takePhoto: () => pickFiles('image/*', false),
      pickDocuments: ({ multiple }) => pickFiles('*/*', multiple),
    },
    shareMenu: {
      async shareFile(uri) {
        const anchor = document.createElement('a');
        anchor.href = getObjectUrl(uri);
        anchor.download = decodeURIComponent(uri.slice(uri.lastIndexOf('/') + 1));
        anchor.click();
      },
      shareUrl: url => navigator.clipboard.writeText(url),
    },
  };
}
