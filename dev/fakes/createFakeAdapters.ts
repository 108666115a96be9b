import type { PlatformAdapters } from '@/platform/PlatformAdapters';

import { type AdjustableClock, createAdjustableClock } from './createAdjustableClock';
import { createFakeBilling, type FakeBilling } from './createFakeBilling';
import { createFakePreviewFetcher, type FakePreviewFetcher } from './createFakePreviewFetcher';
import { createFakeShareReceiver, type FakeShareReceiver } from './createFakeShareReceiver';
import { createMemoryFileSystem, type MemoryFileSystem } from './createMemoryFileSystem';
import { createMemoryStorage } from './createMemoryStorage';
import { createMemoryZipArchiver } from './createMemoryZipArchiver';
import { createRecordingFakes, type RecordingFakes } from './createRecordingFakes';

export type FakeAdapters = PlatformAdapters &
  RecordingFakes &
  FakeShareReceiver & {
    fileSystem: MemoryFileSystem;
    previewFetcher: FakePreviewFetcher;
    billing: FakeBilling;
    clock: AdjustableClock;
  };

/** The parts that differ between Node and the browser. */
interface FakeAdapterOptions extends Pick<
  PlatformAdapters,
  'sqlDriver' | 'generateId' | 'WebPage'
> {
  getBaseTime: () => number;
  files?: Map<string, Uint8Array>;
}

/** One simulated phone. */
export function createFakeAdapters({
  getBaseTime,
  files,
  ...adapters
}: FakeAdapterOptions): FakeAdapters {
  const fileSystem = createMemoryFileSystem(files);

  return {
    ...adapters,
    ...createRecordingFakes(),
    ...createFakeShareReceiver(),
    fileSystem,
    zipArchiver: createMemoryZipArchiver(fileSystem),
    keyValueStorage: createMemoryStorage(),
    previewFetcher: createFakePreviewFetcher(),
    billing: createFakeBilling(createMemoryStorage()),
    clock: createAdjustableClock(getBaseTime),
  };
}
