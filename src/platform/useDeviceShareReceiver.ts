import * as Linking from 'expo-linking';
import {
  getScheme,
  getShareExtensionKey,
  parseShareIntent,
  ShareIntentModule,
} from 'expo-share-intent';
import { useEffect } from 'react';
import { Platform } from 'react-native';

import type { IncomingShare } from '@/types/share';

interface Subscription {
  remove(): void;
}

/** Requests each share that the iOS extension stores. The extension opens a unique URL for each. */
function subscribeToExtensionUrls(requestShare: (url: string) => void): Subscription {
  let lastRequestedUrl: string | null = null;

  const handleUrl = (url: string | null): void => {
    if (!url?.startsWith(`${getScheme()}://dataUrl=`) || url === lastRequestedUrl) return;

    lastRequestedUrl = url;
    requestShare(url);
  };

  const subscription = Linking.addEventListener('url', event => handleUrl(event.url));
  handleUrl(Linking.getLinkingURL());
  return subscription;
}

/**
 * Calls `onShare` once for each share; `text` is empty when the share holds only a file.
 * The library's `useShareIntent` cannot guarantee this: it requests a share before it subscribes,
 * and on iOS requests it twice, for the URL and for the return to the foreground.
 */
export function useDeviceShareReceiver(onShare: (share: IncomingShare) => void): void {
  useEffect(() => {
    const nativeModule = ShareIntentModule;
    if (nativeModule === null) return;

    const storageKey = getShareExtensionKey();
    // True only on Android, while the intent that created the activity is undelivered.
    let isLaunchShare = nativeModule.hasShareIntent(storageKey);

    const subscriptions: Subscription[] = [
      nativeModule.addListener('onChange', event => {
        void nativeModule.clearShareIntent(storageKey);
        const { text, meta } = parseShareIntent(event.value, {});
        onShare({ text: text ?? '', title: meta?.title ?? null, isLaunchShare });
        isLaunchShare = false;
      }),
    ];

    if (Platform.OS === 'ios') {
      subscriptions.push(subscribeToExtensionUrls(url => nativeModule.getShareIntent(url)));
    } else {
      // Emits the share that arrived before this subscription. Later shares need no request.
      nativeModule.getShareIntent('');
    }

    return () => subscriptions.forEach(subscription => subscription.remove());
  }, [onShare]);
}
