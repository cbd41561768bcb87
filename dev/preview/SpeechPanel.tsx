import { type ReactElement, type RefObject, useEffect, useState } from 'react';

import type { createFakeTabletAdapters } from '../../test/fakes/fakeTabletAdapters';
import { LogList } from './LogList';

const POLL_INTERVAL_MS = 200;

type FakeAdapters = ReturnType<typeof createFakeTabletAdapters>;

interface SpeechPanelProps {
  tabletRef: RefObject<HTMLIFrameElement | null>;
}

function getAdapters(frame: HTMLIFrameElement | null): FakeAdapters | undefined {
  return (frame?.contentWindow as { kinbell?: { adapters: FakeAdapters } } | undefined)?.kinbell
    ?.adapters;
}

export function SpeechPanel({ tabletRef }: SpeechPanelProps): ReactElement {
  const [spokenTexts, setSpokenTexts] = useState<string[]>([]);
  const [isListening, setIsListening] = useState(false);

  useEffect(() => {
    const timerId = setInterval(() => {
      const adapters = getAdapters(tabletRef.current);
      setSpokenTexts(adapters?.synthesizer.listTexts() ?? []);
      setIsListening(adapters?.recognizer.isListening ?? false);
    }, POLL_INTERVAL_MS);
    return () => clearInterval(timerId);
  }, [tabletRef]);

  function sendTranscript(form: FormData): void {
    getAdapters(tabletRef.current)?.recognizer.emitTranscript(String(form.get('transcript')));
  }

  return (
    <div>
      <form action={sendTranscript}>
        <input name="transcript" aria-label="Transcript" placeholder="What the senior says" />{' '}
        <button disabled={!isListening}>Say</button> {isListening ? 'Listening' : 'Not listening'}
      </form>
      <LogList title="Spoken by the tablet" lines={spokenTexts} />
    </div>
  );
}
