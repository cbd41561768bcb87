import { type ReactElement, useEffect, useEffectEvent, useRef, useState } from 'react';
import { findNodeHandle, StyleSheet, View } from 'react-native';
import { WebView } from 'react-native-webview';

import type { MediaViewProps } from '../mediaView';
import { createFilePageHtml, createPlaybackScript, parsePlaybackStatus } from './mediaPage';
import { tabletSystem } from './tabletSystem';

/**
 * The view stays blank until it is restricted. A URL does not reveal its content type, so it is
 * loaded as a media file first, and as a web page when that fails.
 */
type SourceKind = 'blank' | 'file' | 'page';

export function MediaView({ url, shouldPlay, volume, onStatus }: MediaViewProps): ReactElement {
  const containerRef = useRef<View>(null);
  const webViewRef = useRef<WebView>(null);
  const hasStartedRef = useRef(false);
  const [sourceKind, setSourceKind] = useState<SourceKind>('blank');
  const script = createPlaybackScript({ shouldPlay, volume });
  const sources = {
    blank: { html: '<!doctype html>' },
    file: { html: createFilePageHtml(url) },
    page: { uri: url },
  };
  const reportFailure = (): void => onStatus('failed');

  const applyPlayback = useEffectEvent(() => {
    webViewRef.current?.injectJavaScript(script);
    tabletSystem
      .setWebViewMuted(findNodeHandle(containerRef.current)!, !shouldPlay)
      .catch(reportFailure);
  });
  useEffect(() => {
    if (sourceKind !== 'blank') applyPlayback();
  }, [script, sourceKind]);

  function handleLoadEnd(): void {
    if (sourceKind !== 'blank') return;
    tabletSystem
      .restrictWebView(findNodeHandle(containerRef.current)!)
      .then(() => setSourceKind('file'), reportFailure);
  }

  function handleMessage(message: string): void {
    const status = parsePlaybackStatus(message);
    if (status === 'playing') hasStartedRef.current = true;
    // A page may replace a source that failed, so only the caller's timeout ends its attempt.
    if (status === 'failed' && !hasStartedRef.current) setSourceKind('page');
    else if (status) onStatus(status);
  }

  /** Allows the redirects of a short link, and no navigation once the media has started. */
  function isNavigationAllowed(request: { url: string }): boolean {
    return !hasStartedRef.current && request.url.startsWith('https://');
  }

  return (
    <View ref={containerRef} collapsable={false} aria-hidden style={styles.container}>
      <WebView
        ref={webViewRef}
        source={sources[sourceKind]}
        injectedJavaScriptBeforeContentLoaded={script}
        injectedJavaScript={script}
        mediaPlaybackRequiresUserAction={false}
        // The library opens any URL outside this list in another app.
        originWhitelist={['*']}
        onShouldStartLoadWithRequest={isNavigationAllowed}
        onLoadEnd={handleLoadEnd}
        onMessage={event => handleMessage(event.nativeEvent.data)}
        onError={reportFailure}
        onHttpError={reportFailure}
        onRenderProcessGone={reportFailure}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, pointerEvents: 'none' },
});
