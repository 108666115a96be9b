import type { Services } from '@/services/Services';
import type { OutputFile } from '@/types/transfer';

/** Describes the file that was written to `uri`, a result of `buildOutputUri`. */
export async function describeOutputFile(
  { fileSystem }: Services,
  uri: string,
  mime: string
): Promise<OutputFile> {
  const bytes = await fileSystem.getFileSize(uri);
  if (bytes === null) throw new Error(`No output file exists at ${uri}`);

  const name = decodeURIComponent(uri.slice(uri.lastIndexOf('/') + 1));
  return { uri, name, mime, bytes };
}
