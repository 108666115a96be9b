import type { PlatformAdapters } from '@/platform/PlatformAdapters';

/** What the development entry needs from the phone or browser that it runs in. */
export interface DevelopmentHost {
  adapters: Omit<PlatformAdapters, 'billing'>;
  /** Returns the http(s) URL of a bundled asset. */
  getAssetUrl(assetId: number): string;
  /** Copies a bundled asset into `adapters.fileSystem`. */
  copyAsset(assetId: number, destinationUri: string): Promise<void>;
  /** Registers the host's way to open the developer menu. */
  registerMenuShortcut(openMenu: () => void): void;
}
