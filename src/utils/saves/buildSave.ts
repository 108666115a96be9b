import type { SaveAggregate } from '@/types/save';
import type { ParsedLink } from '@/utils/links/parseLink';

/** Returns a save of `link` that has no preview and no context yet. */
export function buildSave(link: ParsedLink, id: string, createdAt: number): SaveAggregate {
  return {
    id,
    url: link.url,
    normalizedUrl: link.normalizedUrl,
    resolvedNormalizedUrl: null,
    sourceKind: link.sourceKind,
    contentType: link.contentType,
    originalTitle: null,
    creator: null,
    imageUrl: null,
    personalTitle: null,
    note: '',
    takeaway: '',
    purpose: null,
    favourite: false,
    viewStatus: 'Unviewed',
    archived: false,
    createdAt,
    updatedAt: createdAt,
    moments: [],
    checklistItems: [],
    attachments: [],
    relatedLinks: [],
    topicIds: [],
  };
}
