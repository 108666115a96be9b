import type { Services } from '@/services/Services';
import type { PreviewResponse } from '@/types/preview';
import type { SaveAggregate } from '@/types/save';
import type { ParsedLink } from '@/utils/links/parseLink';
import { addLinkMoment } from '@/utils/saves/addLinkMoment';
import { applyPreview } from '@/utils/saves/applyPreview';
import { buildSave } from '@/utils/saves/buildSave';
import { getSharedSeconds } from '@/utils/saves/getSharedSeconds';

interface CaptureInput {
  link: ParsedLink;
  /** Undefined while the preview is loading. */
  previewResponse: PreviewResponse | undefined;
  /** The label of the moment that a time in the link becomes. */
  momentLabel: string;
  fields: Partial<
    Pick<SaveAggregate, 'personalTitle' | 'note' | 'purpose' | 'topicIds' | 'createdAt'>
  >;
}

export function buildCapturedSave(
  { clock, generateId }: Pick<Services, 'clock' | 'generateId'>,
  { link, previewResponse, momentLabel, fields }: CaptureInput
): SaveAggregate {
  const save = addLinkMoment(
    { ...buildSave(link, generateId(), clock.getTime()), ...fields },
    { seconds: getSharedSeconds(link, previewResponse), label: momentLabel },
    generateId
  );
  return previewResponse ? applyPreview(save, previewResponse) : save;
}
