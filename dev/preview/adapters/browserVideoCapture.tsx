import { type Clock, MAX_VIDEO_DURATION_MS, startInterval } from '@kinbell/domain';
import {
  type CSSProperties,
  type ReactElement,
  useEffect,
  useEffectEvent,
  useMemo,
  useRef,
} from 'react';

import type { RecorderViewProps, VideoCapture } from '../../../apps/tablet/src/native/videoCapture';
import type { FakeVideoFiles } from '../../../test/fakes/fakeVideoCapture';

const FRAME_INTERVAL_MS = 100;
const FILL_STYLE: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'contain',
};

function drawTestPattern(canvas: HTMLCanvasElement): void {
  const context = canvas.getContext('2d')!;
  context.fillStyle = 'darkslategray';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.fillStyle = 'white';
  context.font = '32px sans-serif';
  context.textAlign = 'center';
  context.fillText(
    `Camera ${new Date().toLocaleTimeString()}`,
    canvas.width / 2,
    canvas.height / 2
  );
}

/** Records a test pattern as a playable MP4, so the preview needs no webcam. */
export function createBrowserVideoCapture(clock: Clock, videoFiles: FakeVideoFiles): VideoCapture {
  function RecorderView({ isRecording, onReady, onRecorded }: RecorderViewProps): ReactElement {
    const canvasRef = useRef<HTMLCanvasElement>(null);
    const reportReady = useEffectEvent(onReady);
    const saveRecording = useEffectEvent((content: Blob) =>
      onRecorded(videoFiles.addRecording(content))
    );

    useEffect(() => {
      const canvas = canvasRef.current!;
      reportReady();
      return startInterval(clock, () => drawTestPattern(canvas), FRAME_INTERVAL_MS);
    }, []);

    useEffect(() => {
      if (!isRecording) return;
      const recorder = new MediaRecorder(canvasRef.current!.captureStream(), {
        mimeType: 'video/mp4',
      });
      recorder.addEventListener('dataavailable', event => saveRecording(event.data));
      recorder.start();
      return clock.setTimeout(() => recorder.stop(), MAX_VIDEO_DURATION_MS);
    }, [isRecording]);

    return <canvas ref={canvasRef} width={640} height={360} style={FILL_STYLE} />;
  }

  function PlaybackView({ uri }: { uri: string }): ReactElement {
    const objectUrl = useMemo(() => URL.createObjectURL(videoFiles.files.get(uri)!), [uri]);
    return <video src={objectUrl} autoPlay loop muted style={FILL_STYLE} />;
  }

  return { requestPermission: async () => true, RecorderView, PlaybackView };
}
