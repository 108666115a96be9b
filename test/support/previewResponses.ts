import type { Preview, PreviewResponse } from '@/types/preview';

export function buildPreviewResponse(
  fields: Partial<Preview>,
  resolvedUrl: string | null = null
): PreviewResponse {
  return {
    preview: { title: null, creator: null, imageUrl: null, contentType: null, ...fields },
    resolvedUrl,
  };
}

/** A response that arrives when the test calls `resolve`. */
export function createDeferredResponse() {
  let resolve!: (response: PreviewResponse) => void;
  const promise = new Promise<PreviewResponse>(resolvePromise => {
    resolve = resolvePromise;
  });
  return { promise, resolve };
}
