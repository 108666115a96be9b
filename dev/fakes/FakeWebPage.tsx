import { type ReactElement, useEffect, useEffectEvent, useImperativeHandle } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import type { WebPageProps } from '@/platform/PlatformAdapters';

/** Stands in for the WebView: it loads nothing and reports a finished page at once. */
export const FakeWebPage = ({
  ref,
  url,
  onProgress,
  onStateChange,
}: WebPageProps): ReactElement => {
  const reportLoadedPage = useEffectEvent(() => {
    onStateChange({ url, title: 'Sample page', canGoBack: false });
    onProgress(1);
  });

  useImperativeHandle(ref, () => ({ goBack: () => undefined, reload: () => onProgress(1) }));
  useEffect(() => reportLoadedPage(), [url]);

  return (
    <EmptyState icon="globe" tone="muted" title="On a phone, the page loads here" message={url} />
  );
};
