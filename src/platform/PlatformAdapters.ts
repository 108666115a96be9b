import type { ComponentType, Ref } from 'react';

import type { Appearance } from '@/types/appState';
import type { Billing } from '@/types/billing';
import type { FilePickers, FileSystem, ZipArchiver } from '@/types/files';
import type { PreviewFetcher } from '@/types/preview';
import type { IncomingShare } from '@/types/share';
import type { SqlDriver } from '@/types/sql';

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

export interface Clock {
  /** Returns milliseconds since the Unix epoch. */
  getTime(): number;
}

export interface NetworkMonitor {
  isOnline(): Promise<boolean>;
}

export interface Clipboard {
  /** Returns an empty string when the clipboard is empty or the user denies access. */
  readText(): Promise<string>;
}

export interface LinkOpener {
  /** Returns whether an installed app handles `scheme`, for example `youtube`. */
  isAppInstalled(scheme: string): Promise<boolean>;
  /** Hands `url` to the system, which picks the app or the default browser. */
  openUrl(url: string): Promise<void>;
  openSystemSettings(): Promise<void>;
}

/** The system share menu. Its promises also resolve when the user cancels. */
export interface ShareMenu {
  shareFile(uri: string, mime: string): Promise<void>;
  shareUrl(url: string): Promise<void>;
}

export interface PhotoLibrary {
  /** Requests add-only access and returns whether it is granted. */
  requestAddPermission(): Promise<boolean>;
  addImage(uri: string): Promise<void>;
}

export interface SystemUi {
  /** Returns the user's languages in order of preference, for example `['uk', 'en']`. */
  getLanguageCodes(): string[];
  /** Makes native pickers, the keyboard and the window background follow the app's theme. */
  applyTheme(appearance: Appearance, backgroundColor: string): void;
  hideSplashScreen(): void;
  playHaptic(kind: 'selection' | 'success'): void;
}

export interface WebPageState {
  url: string;
  title: string;
  canGoBack: boolean;
}

export interface WebPageControls {
  goBack(): void;
  reload(): void;
}

export interface WebPageProps {
  ref: Ref<WebPageControls>;
  url: string;
  /** Decides each navigation. `isTopFrame` is false for an iframe's. */
  shouldLoadUrl: (url: string, isTopFrame: boolean) => boolean;
  onOpenWindow: (url: string) => void;
  onStateChange: (state: WebPageState) => void;
  /** `progress` ranges from 0 to 1. */
  onProgress: (progress: number) => void;
  onError: () => void;
}

/** Everything that needs a phone, or that a test must control. An entry point passes it to App. */
export interface PlatformAdapters {
  sqlDriver: SqlDriver;
  keyValueStorage: KeyValueStorage;
  fileSystem: FileSystem;
  zipArchiver: ZipArchiver;
  previewFetcher: PreviewFetcher;
  billing: Billing;
  clock: Clock;
  /** Returns a random UUID. */
  generateId: () => string;
  network: NetworkMonitor;
  clipboard: Clipboard;
  linkOpener: LinkOpener;
  pickers: FilePickers;
  shareMenu: ShareMenu;
  photoLibrary: PhotoLibrary;
  systemUi: SystemUi;
  /** A hook that calls `onShare` once for each share. `onShare` must be referentially stable. */
  useShareReceiver: (onShare: (share: IncomingShare) => void) => void;
  WebPage: ComponentType<WebPageProps>;
}
