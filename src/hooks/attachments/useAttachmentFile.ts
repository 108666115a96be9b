import { useServices } from '@/context/ServicesContext';
import { useVaultQuery } from '@/hooks/data/useVaultQuery';
import { getAttachmentUri } from '@/services/attachments/attachmentPaths';
import type { DraftAttachment } from '@/services/attachments/stageAttachments';

type AttachmentFile =
  { status: 'checking' } | { status: 'missing' } | { status: 'available'; displayUri: string };

/** A file that cannot be read counts as missing. */
export function useAttachmentFile({ localPath, stagedUri }: DraftAttachment): AttachmentFile {
  const { fileSystem } = useServices();
  const uri = stagedUri ?? getAttachmentUri(fileSystem, localPath);
  const sizeQuery = useVaultQuery(['attachmentFileSize', uri], () => fileSystem.getFileSize(uri));

  if (sizeQuery.isPending) return { status: 'checking' };
  if (sizeQuery.isError || sizeQuery.data === null) return { status: 'missing' };
  return { status: 'available', displayUri: fileSystem.getDisplayUri(uri) };
}
