import { type CSSProperties, type ReactElement, useEffect, useState } from 'react';

import {
  createFilePageHtml,
  createPlaybackScript,
} from '../../../apps/tablet/src/native/adapters/mediaPage';
import type { MediaViewProps } from '../../../apps/tablet/src/native/mediaView';

const FRAME_STYLE: CSSProperties = { flex: 1, border: 0, pointerEvents: 'none' };

/** Runs the tablet's script on media files only: a browser cannot script another site's page. */
export function BrowserMediaView({
  url,
  shouldPlay,
  volume,
  onStatus,
}: MediaViewProps): ReactElement {
  const [frameWindow, setFrameWindow] = useState<typeof window | null>(null);

  useEffect(() => {
    if (!frameWindow) return;
    Object.assign(frameWindow, { ReactNativeWebView: { postMessage: onStatus } });
    frameWindow.eval(createPlaybackScript({ shouldPlay, volume }));
  }, [frameWindow, shouldPlay, volume, onStatus]);

  return (
    <iframe
      aria-hidden
      srcDoc={createFilePageHtml(url)}
      onLoad={event => setFrameWindow(event.currentTarget.contentDocument!.defaultView)}
      style={FRAME_STYLE}
    />
  );
}
