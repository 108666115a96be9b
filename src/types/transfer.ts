import type { SaveAggregate } from './save';

/** A save that was read from a file. Its Topics are matched by name when it is stored. */
export type ImportedSave = Omit<SaveAggregate, 'topicIds'> & { topicNames: string[] };

/** A finished file that is ready for the share menu. */
export interface OutputFile {
  uri: string;
  name: string;
  mime: string;
  bytes: number;
}

/** A package or a backup. */
export interface ArchiveFile extends OutputFile {
  /** The attachments whose file did not exist, and is therefore not in the archive. */
  missingAttachmentCount: number;
}

/** What a package or a backup holds. */
export interface ContentCounts {
  saveCount: number;
  topicCount: number;
  attachmentCount: number;
}
