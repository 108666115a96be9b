import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useServices } from '@/context/ServicesContext';
import {
  deleteStagedAttachments,
  type DraftAttachment,
  type RejectedFile,
  stageAttachments,
} from '@/services/attachments/stageAttachments';
import type { FilePickers, PickedFile } from '@/types/files';

export type AttachmentSource = 'photoLibrary' | 'camera' | 'documents';

export type PickFailure =
  | { kind: 'cameraDenied' }
  | { kind: 'pickerError' }
  | { kind: 'filesRejected'; rejectedFiles: RejectedFile[] };

export interface AttachmentPicker {
  pickAttachments: (source: AttachmentSource) => void;
  isPending: boolean;
  /** What went wrong in the most recent pick. */
  failure: PickFailure | null;
}

function pickFiles(pickers: FilePickers, source: AttachmentSource): Promise<PickedFile[]> {
  if (source === 'camera') return pickers.takePhoto();
  if (source === 'photoLibrary') return pickers.pickImages();
  return pickers.pickDocuments({ multiple: true });
}

/** Picks and stages files for the save `saveId`. Unmounting deletes the staged files. */
export function useAttachmentPicker(
  saveId: string,
  onStaged: (attachments: DraftAttachment[]) => void
): AttachmentPicker {
  const services = useServices();
  const { pickers } = services;

  // A failed deletion needs no report: the next launch empties the staging directory.
  useEffect(() => () => void Promise.allSettled([deleteStagedAttachments(services)]), [services]);

  const { mutate, isPending, isError, data } = useMutation({
    mutationFn: async (source: AttachmentSource): Promise<PickFailure | null> => {
      if (source === 'camera' && !(await pickers.requestCameraPermission())) {
        return { kind: 'cameraDenied' };
      }

      const files = await pickFiles(pickers, source);
      const { attachments, rejectedFiles } = await stageAttachments(services, saveId, files);
      onStaged(attachments);
      return rejectedFiles.length > 0 ? { kind: 'filesRejected', rejectedFiles } : null;
    },
  });

  return {
    pickAttachments: mutate,
    isPending,
    failure: isError ? { kind: 'pickerError' } : (data ?? null),
  };
}
