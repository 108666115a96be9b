import type { Services } from '@/services/Services';

import { buildStagingUri } from './stagingDirectory';

/** In code points. At 4 bytes each, a name stays below the file systems' limit of 255 bytes. */
const MAX_BASE_NAME_LENGTH = 60;

const DEFAULT_BASE_NAME = 'Knackmark';

/** Matches runs of whitespace and of characters that a file system rejects, as in `a: /b`. */
const SEPARATOR_PATTERN = /[\s\p{C}/\\:*?"<>|%#]+/gu;

/** Matches the outer dots and spaces of `. name.`. A leading dot would hide the file. */
const OUTER_DOTS_PATTERN = /^[. ]+|[. ]+$/g;

/** Returns an unused URI in the staging directory, for a file named after `readableName`. */
export function buildOutputUri(
  services: Services,
  readableName: string,
  extension: string
): string {
  const codePoints = [...readableName.replace(SEPARATOR_PATTERN, ' ')];
  const baseName = codePoints
    .slice(0, MAX_BASE_NAME_LENGTH)
    .join('')
    .replace(OUTER_DOTS_PATTERN, '');
  const fileName = `${baseName || DEFAULT_BASE_NAME}.${extension}`;
  return `${buildStagingUri(services)}/${encodeURIComponent(fileName)}`;
}
