import { type RefObject, useState } from 'react';

import type { WebPageControls, WebPageProps, WebPageState } from '@/platform/PlatformAdapters';
import { isBrowsableUrl } from '@/services/opening/navigationPolicy';

interface PageState extends WebPageState {
  /** The URL with which the WebPage was mounted; `url` follows its navigation. */
  sourceUrl: string;
  progress: number;
  /** While true the WebPage must be unmounted: one whose process has died cannot reload. */
  hasFailed: boolean;
}

export interface BrowserPage extends PageState {
  goBack: () => void;
  reload: () => void;
  eventHandlers: Pick<WebPageProps, 'onStateChange' | 'onProgress' | 'onError'>;
}

function buildInitialState(url: string): PageState {
  const hasFailed = !isBrowsableUrl(url);
  return { sourceUrl: url, url, title: '', canGoBack: false, progress: 0, hasFailed };
}

/** Tracks the page that the WebPage behind `controlsRef` shows, starting at `initialUrl`. */
export function useBrowserPage(
  initialUrl: string,
  controlsRef: RefObject<WebPageControls | null>
): BrowserPage {
  const [state, setState] = useState(() => buildInitialState(initialUrl));

  const loadUrl = (url: string): void => setState(buildInitialState(url));
  const updateState = (changes: Partial<PageState>): void =>
    setState(previousState => ({ ...previousState, ...changes }));

  return {
    ...state,
    // A failure discards the WebPage's history, so only `initialUrl` is left to return to.
    canGoBack: state.hasFailed ? state.url !== initialUrl : state.canGoBack,
    goBack: () => (state.hasFailed ? loadUrl(initialUrl) : controlsRef.current?.goBack()),
    reload: () => (state.hasFailed ? loadUrl(state.url) : controlsRef.current?.reload()),
    eventHandlers: {
      onStateChange: ({ url, title, canGoBack }) => {
        // A WebView also reports its internal pages, such as about:blank.
        if (isBrowsableUrl(url)) updateState({ url, title, canGoBack });
      },
      onProgress: progress => updateState({ progress }),
      onError: () => updateState({ hasFailed: true }),
    },
  };
}
