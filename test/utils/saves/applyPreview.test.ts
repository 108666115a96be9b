import { parseLink } from '@/utils/links/parseLink';
import { applyPreview } from '@/utils/saves/applyPreview';
import { buildPreviewResponse } from '@test/support/previewResponses';
import { buildTestSave } from '@test/support/testRows';

const VIDEO_URL = 'https://youtu.be/aB3dE_f-9Xk';

test('a failed retry changes nothing', () => {
  const save = buildTestSave({
    originalTitle: 'Dal',
    creator: 'Asha',
    imageUrl: 'https://example.com/dal.jpg',
    resolvedNormalizedUrl: 'example.com/dal',
  });

  expect(applyPreview(save, { preview: null, resolvedUrl: null })).toEqual(save);
});

test('a short link is classified by the URL that it redirects to, and keeps its own URL', () => {
  const save = buildTestSave({ url: 'https://bit.ly/3AbCdE' });

  expect(applyPreview(save, buildPreviewResponse({}, VIDEO_URL))).toMatchObject({
    url: 'https://bit.ly/3AbCdE',
    resolvedNormalizedUrl: parseLink(VIDEO_URL).normalizedUrl,
    sourceKind: 'youtube',
    contentType: 'video',
  });
});

test.each([
  ['refines an unknown site', {}, 'article'],
  ['does not override a known provider', { url: VIDEO_URL }, 'video'],
  ['does not override the user’s choice', { contentType: 'podcast' } as const, 'podcast'],
  ['is ignored after the first preview', { originalTitle: 'Dal' }, 'web'],
])('the declared type %s', (_, fields, expectedType) => {
  const response = buildPreviewResponse({ title: 'Dal', contentType: 'article' });

  expect(applyPreview(buildTestSave(fields), response).contentType).toBe(expectedType);
});
