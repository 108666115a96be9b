import { useEffect } from 'react';

import type { PlatformAdapters } from '@/platform/PlatformAdapters';
import type { IncomingShare } from '@/types/share';

export interface FakeShareReceiver extends Pick<PlatformAdapters, 'useShareReceiver'> {
  /** Delivers `text` to the running app or, when none is running, to the next launch. */
  sendShare(text: string, title?: string): void;
}

export function createFakeShareReceiver(): FakeShareReceiver {
  let listener: ((share: IncomingShare) => void) | null = null;
  let launchShare: IncomingShare | null = null;

  function subscribe(onShare: (share: IncomingShare) => void): () => void {
    listener = onShare;
    if (launchShare) onShare(launchShare);
    launchShare = null;
    return () => {
      listener = null;
    };
  }

  return {
    sendShare(text, title) {
      const share = { text, title: title ?? null, isLaunchShare: listener === null };
      if (listener) listener(share);
      else launchShare = share;
    },
    useShareReceiver(onShare) {
      useEffect(() => subscribe(onShare), [onShare]);
    },
  };
}
