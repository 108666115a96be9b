import { type ReactElement, useImperativeHandle, useRef } from 'react';
import { WebView } from 'react-native-webview';

import type { WebPageProps } from './PlatformAdapters';

export const DeviceWebPage = ({
  ref,
  url,
  shouldLoadUrl,
  onOpenWindow,
  onStateChange,
  onProgress,
  onError,
}: WebPageProps): ReactElement => {
  const webViewRef = useRef<WebView>(null);

  useImperativeHandle(ref, () => ({
    goBack: () => webViewRef.current?.goBack(),
    reload: () => webViewRef.current?.reload(),
  }));

  return (
    <WebView
      ref={webViewRef}
      source={{ uri: url }}
      // WebView passes a URL outside this list to the system without calling `shouldLoadUrl`.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={request =>
        // Android omits `isTopFrame` from synchronous requests, although the type requires it.
        shouldLoadUrl(request.url, request.isTopFrame !== false)
      }
      onOpenWindow={event => onOpenWindow(event.nativeEvent.targetUrl)}
      onNavigationStateChange={onStateChange}
      onLoadProgress={event => onProgress(event.nativeEvent.progress)}
      onError={onError}
      onContentProcessDidTerminate={onError}
      onRenderProcessGone={onError}
      // The default error view is untranslated; the caller renders its own after `onError`.
      renderError={() => <></>}
      mediaCapturePermissionGrantType="deny"
      allowsBackForwardNavigationGestures
      allowsFullscreenVideo
      allowsInlineMediaPlayback
    />
  );
};
