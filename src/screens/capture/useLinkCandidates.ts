import { useQueries } from '@tanstack/react-query';
import { useState } from 'react';

import { useDuplicateSaves } from '@/hooks/capture/useDuplicateSaves';
import type { PreviewLoader } from '@/hooks/capture/usePreviewLoader';
import type { PreviewResponse } from '@/types/preview';
import type { SaveHeadline } from '@/types/save';
import type { ParsedLink } from '@/utils/links/parseLink';
import { parseSharedText } from '@/utils/links/parseSharedText';
import { buildDraftSave } from '@/utils/saves/buildDraftSave';
import { getDuplicateKeys } from '@/utils/saves/getDuplicateKeys';

export interface LinkCandidate {
  link: ParsedLink;
  /** Undefined while it is loading, and for a duplicate, whose preview is not requested. */
  previewResponse: PreviewResponse | undefined;
  /** The stored save for a duplicate, else the link with its preview. */
  headline: SaveHeadline;
  /** Where the same link already is: in the vault, or higher in this list. */
  duplicateLocation: 'vault' | 'list' | null;
  isSelected: boolean;
}

interface LinkCandidates {
  candidates: LinkCandidate[];
  /** The state of the duplicate check, before which nothing can be selected reliably. */
  status: 'pending' | 'error' | 'success';
  retry: () => unknown;
  toggleCandidate: (candidate: LinkCandidate) => void;
}

function parseLinks(text: string): ParsedLink[] {
  const result = parseSharedText(text);
  return result.kind === 'links' ? result.links : [];
}

export function useLinkCandidates(text: string, previewLoader: PreviewLoader): LinkCandidates {
  const [links] = useState(() => parseLinks(text));
  const [choicesByUrl, setChoicesByUrl] = useState<Record<string, boolean>>({});

  const directDuplicates = useDuplicateSaves(links.map(link => link.normalizedUrl));
  const previewQueries = useQueries({
    queries: links.map(link => ({
      ...previewLoader.buildQuery(link.url),
      enabled: directDuplicates.data?.has(link.normalizedUrl) === false,
    })),
  });
  const drafts = links.map((link, index) => {
    const previewResponse = previewQueries[index]?.data;
    const save = buildDraftSave(link, previewResponse);
    return { link, previewResponse, save, keys: getDuplicateKeys(save) };
  });
  // A short link reveals its second key only when its request has been redirected.
  const savesByKey = useDuplicateSaves(drafts.flatMap(draft => draft.keys)).data;

  const candidates = drafts.map(({ link, previewResponse, save, keys }, index): LinkCandidate => {
    const storedSave = keys.map(key => savesByKey?.get(key)).find(Boolean);
    const firstIndex = drafts.findIndex(other => other.keys.some(key => keys.includes(key)));
    const listLocation = firstIndex < index ? 'list' : null;
    const duplicateLocation = storedSave ? 'vault' : listLocation;
    const isSelected = choicesByUrl[link.url] ?? duplicateLocation === null;
    return { link, previewResponse, headline: storedSave ?? save, duplicateLocation, isSelected };
  });

  return {
    candidates,
    status: directDuplicates.status,
    retry: directDuplicates.refetch,
    toggleCandidate: ({ link, isSelected }) =>
      setChoicesByUrl(choices => ({ ...choices, [link.url]: !isSelected })),
  };
}
