import { z } from 'zod';

import type { Services } from '@/services/Services';
import type { ReportProgress } from '@/types/task';

import { type Archive, type ArchiveEntry, extractEntries } from './archive';
import { assertManifestSize } from './limitChecks';
import { TransferError } from './TransferError';

export const MANIFEST_PATH = 'manifest.json';
export const PACKAGE_FORMAT = 'knackmark-package';
export const BACKUP_FORMAT = 'knackmark-backup';
export const FORMAT_VERSION = 1;

const headerSchema = z.looseObject({
  format: z.enum([PACKAGE_FORMAT, BACKUP_FORMAT]),
  version: z.int().min(1),
});

/** A manifest of which only `format` and `version` are validated. */
export type UnvalidatedManifest = z.infer<typeof headerSchema>;

/** The fields that every manifest has. */
export interface Manifest {
  format: UnvalidatedManifest['format'];
  version: typeof FORMAT_VERSION;
  /** The attachment files that the archive holds. */
  files: ArchiveEntry[];
}

function parseManifestText(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (cause) {
    throw new TransferError('unreadable', `${MANIFEST_PATH} is not valid JSON`, { cause });
  }
}

/** Returns null when `archive` is neither a package nor a backup. */
export async function readManifest(
  services: Services,
  archive: Archive,
  reportProgress: ReportProgress
): Promise<UnvalidatedManifest | null> {
  const entry = archive.entries.find(({ path }) => path === MANIFEST_PATH);
  if (!entry) return null;

  assertManifestSize(entry.bytes);
  await extractEntries(services, archive, [entry], reportProgress);
  const text = await services.fileSystem.readText(`${archive.stagingUri}/${MANIFEST_PATH}`);
  return headerSchema.safeParse(parseManifestText(text)).data ?? null;
}

/** Throws unless `manifest` has `expectedFormat`, in a version that this app reads. */
export function assertManifestFormat(
  manifest: UnvalidatedManifest | null,
  expectedFormat: Manifest['format']
): asserts manifest is UnvalidatedManifest {
  if (!manifest) throw new TransferError('unreadable', `The archive has no valid ${MANIFEST_PATH}`);

  const { format, version } = manifest;
  if (format !== expectedFormat) {
    const reason = format === PACKAGE_FORMAT ? 'unexpectedPackage' : 'unexpectedBackup';
    throw new TransferError(reason, `format is ${format}; expected ${expectedFormat}`);
  }
  if (version > FORMAT_VERSION) {
    const message = `version (${version}) exceeds FORMAT_VERSION (${FORMAT_VERSION})`;
    throw new TransferError('newerVersion', message);
  }
}
