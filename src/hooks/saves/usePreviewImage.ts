import { useState } from 'react';

interface PreviewImage {
  source: string;
  onError: () => void;
}

/** Returns the props for a CoverImage; null when `imageUrl` is missing or has failed to load. */
export function usePreviewImage(imageUrl: string | null): PreviewImage | null {
  // The URL is stored instead of a flag, so a recycled list cell does not inherit the failure.
  const [failedUrl, setFailedUrl] = useState<string | null>(null);
  if (imageUrl === null || imageUrl === failedUrl) return null;

  return { source: imageUrl, onError: () => setFailedUrl(imageUrl) };
}
