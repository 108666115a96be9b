import { hoursToMilliseconds } from 'date-fns/hoursToMilliseconds';

import { ATTACHMENT_DIRECTORY } from '@/constants/directories';
import { getAttachmentUri } from '@/services/attachments/attachmentPaths';
import type { PreviewResponse } from '@/types/preview';
import type { SaveAggregate } from '@/types/save';
import type { Attachment } from '@/types/saveChildren';
import { parseLink } from '@/utils/links/parseLink';
import { applyPreview } from '@/utils/saves/applyPreview';
import { buildSave } from '@/utils/saves/buildSave';
import type { DevelopmentHost } from '@dev/DevelopmentHost';

import type { SampleLink, SampleSave } from './sampleTypes';

export function buildSampleResponse(host: DevelopmentHost, link: SampleLink): PreviewResponse {
  const { title, creator = null, cover } = link;
  const imageUrl = cover === undefined ? null : host.getAssetUrl(cover);
  const preview = title === undefined ? null : { title, creator, imageUrl, contentType: null };
  return { preview, resolvedUrl: null };
}

/** Sample ages are unique, so they also serve as ids. */
export function getSampleSaveId(sample: SampleSave): string {
  return `sample-${sample.ageHours}`;
}

async function createAttachment(
  host: DevelopmentHost,
  saveId: string,
  name: string,
  assetId: number
): Promise<Attachment> {
  const { fileSystem, generateId } = host.adapters;
  const localPath = `${ATTACHMENT_DIRECTORY}/${generateId()}.jpg`;
  const uri = getAttachmentUri(fileSystem, localPath);
  await host.copyAsset(assetId, uri);
  const bytes = (await fileSystem.getFileSize(uri)) ?? 0;
  return { id: generateId(), saveId, kind: 'image', localPath, mime: 'image/jpeg', bytes, name };
}

/** Builds the save's rows, and copies its photos into the attachment directory. */
export async function buildSampleSave(
  host: DevelopmentHost,
  sample: SampleSave,
  currentTime: number
): Promise<SaveAggregate> {
  const { moments = [], steps = [], photos = [], relatedLinks = [] } = sample;
  const saveId = getSampleSaveId(sample);
  const createIds = (): { id: string; saveId: string } => ({
    id: host.adapters.generateId(),
    saveId,
  });
  const save = buildSave(
    parseLink(sample.url),
    saveId,
    currentTime - hoursToMilliseconds(sample.ageHours)
  );

  return {
    ...applyPreview(save, buildSampleResponse(host, sample)),
    ...sample.fields,
    topicIds: sample.topics,
    moments: moments.map(([seconds, label]) => ({
      ...createIds(),
      seconds,
      label,
      fromLink: false,
    })),
    checklistItems: steps.map(([text, done], position) => ({
      ...createIds(),
      text,
      done,
      position,
    })),
    relatedLinks: relatedLinks.map(([url, label]) => ({ ...createIds(), url, label })),
    attachments: await Promise.all(photos.map(photo => createAttachment(host, saveId, ...photo))),
  };
}
