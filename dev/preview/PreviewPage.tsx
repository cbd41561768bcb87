import { type CSSProperties, type ReactElement, useRef, useState } from 'react';

import { DEV_DEVICE_TOKEN, DEV_MEMBER, DEV_OWNER, DEV_PASSWORD } from '../settings';
import { RecordsPanel } from './RecordsPanel';
import { SpeechPanel } from './SpeechPanel';

const TABLET_SCALE = 0.65;
const PAIRED_TABLET_URL = `?app=tablet&secret=${DEV_DEVICE_TOKEN}`;
const TABLET_URL_KEY = 'tabletUrl';

export function PreviewPage(): ReactElement {
  const tabletRef = useRef<HTMLIFrameElement>(null);
  const [tabletUrl, setTabletUrl] = useState(
    sessionStorage.getItem(TABLET_URL_KEY) ?? PAIRED_TABLET_URL
  );

  function openTablet(url: string): void {
    sessionStorage.setItem(TABLET_URL_KEY, url);
    setTabletUrl(url);
  }

  return (
    <main style={styles.page}>
      <div style={styles.column}>
        <div style={{ ...styles.frame, width: 1280 * TABLET_SCALE, height: 800 * TABLET_SCALE }}>
          <iframe
            ref={tabletRef}
            title="Tablet"
            src={tabletUrl}
            width={1280}
            height={800}
            style={styles.tablet}
          />
        </div>
        <div>
          <button onClick={() => openTablet(PAIRED_TABLET_URL)}>Use the paired tablet</button>{' '}
          <button onClick={() => openTablet(`?app=tablet&profile=${crypto.randomUUID()}`)}>
            Start an unpaired tablet
          </button>
        </div>
        <div style={styles.panels}>
          <SpeechPanel tabletRef={tabletRef} />
          <RecordsPanel />
        </div>
      </div>
      <div style={styles.column}>
        <iframe title="Phone" src="?app=family" width={375} height={720} style={styles.frame} />
        <div>
          {DEV_OWNER.email} or {DEV_MEMBER.email}
          <br />
          Password: {DEV_PASSWORD}
        </div>
      </div>
    </main>
  );
}

const styles = {
  page: {
    background: '#DDE4E1',
    display: 'flex',
    flex: 1,
    flexWrap: 'wrap',
    font: '14px sans-serif',
    gap: 20,
    justifyContent: 'center',
    overflow: 'auto',
    padding: 12,
  },
  column: { display: 'flex', flexDirection: 'column', gap: 12 },
  frame: { border: '6px solid #12211E', borderRadius: 20, flexShrink: 0, overflow: 'hidden' },
  tablet: { border: 0, transform: `scale(${TABLET_SCALE})`, transformOrigin: '0 0' },
  panels: { display: 'grid', gap: 20, gridTemplateColumns: '1fr 1fr', width: 1280 * TABLET_SCALE },
} satisfies Record<string, CSSProperties>;
