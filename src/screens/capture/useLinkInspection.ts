import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useDuplicateSave } from '@/hooks/capture/useDuplicateSave';
import type { PreviewLoader } from '@/hooks/capture/usePreviewLoader';
import { useReportMissingPreview } from '@/hooks/capture/useReportMissingPreview';
import type { PreviewResult } from '@/services/capture/loadPreview';
import type { PreviewResponse } from '@/types/preview';
import type { SaveSummary } from '@/types/save';
import type { ParsedLink } from '@/utils/links/parseLink';
import { buildDraftSave } from '@/utils/saves/buildDraftSave';

interface LinkInspection {
  duplicateSave: SaveSummary | null;
  /** Undefined while it is loading. */
  previewResponse: PreviewResponse | undefined;
  refetchPreview: () => void;
}

/**
 * Checks `link` for a duplicate, then loads its preview, then checks the URL that it redirects to.
 * The preview of a known duplicate waits until the user has dismissed that duplicate.
 */
export function useLinkInspection(
  link: ParsedLink | null,
  previewLoader: PreviewLoader,
  dismissedDuplicateId: string | null
): LinkInspection {
  const queryClient = useQueryClient();
  const reportMissingPreview = useReportMissingPreview();
  const { data: directDuplicate, isPending } = useDuplicateSave(link && buildDraftSave(link));
  const isPreviewAllowed = directDuplicate
    ? directDuplicate.id === dismissedDuplicateId
    : !isPending;

  const previewQuery = previewLoader.buildQuery(link?.url ?? '');
  const { data } = useQuery({
    ...previewQuery,
    enabled: link !== null && isPreviewAllowed,
  });
  const resolvedDuplicate = useDuplicateSave(link && buildDraftSave(link, data)).data;

  const refetchPreview = async (): Promise<void> => {
    // Resetting drops the failed result, so a save made meanwhile waits for the new request.
    await queryClient.resetQueries({ queryKey: previewQuery.queryKey });
    const result = queryClient.getQueryData<PreviewResult>(previewQuery.queryKey);
    if (result) reportMissingPreview(result);
  };

  return {
    duplicateSave: directDuplicate ?? resolvedDuplicate ?? null,
    previewResponse: data,
    refetchPreview: () => void refetchPreview(),
  };
}
