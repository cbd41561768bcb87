import axios from 'axios';
import { type CSSProperties, type ReactElement, useEffect, useEffectEvent, useState } from 'react';

import type { VideoPlayerProps } from '../../../apps/family/src/native/videoPlayer';

const VIDEO_STYLE: CSSProperties = { position: 'absolute', width: '100%', height: '100%' };

/** Downloads the file first, because a video element cannot send an Authorization header. */
export function BrowserVideoPlayer({ source, onError }: VideoPlayerProps): ReactElement {
  const [objectUrl, setObjectUrl] = useState<string>();
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    axios
      .get<Blob>(source.uri, { headers: source.headers, responseType: 'blob' })
      .then(({ data }) => setObjectUrl(URL.createObjectURL(data)))
      .catch(() => reportError());
  }, [source]);

  return <video src={objectUrl} autoPlay controls onError={onError} style={VIDEO_STYLE} />;
}
