import { type ReactElement, useEffect, useState } from 'react';

import { DEV_RECORDS_PORT } from '../settings';
import { LogList } from './LogList';

const POLL_INTERVAL_MS = 1000;

export function RecordsPanel(): ReactElement {
  const [lines, setLines] = useState<string[]>([]);
  useEffect(() => {
    const timerId = setInterval(() => {
      fetch(`http://127.0.0.1:${DEV_RECORDS_PORT}`)
        .then(response => response.json())
        .then(setLines, () => setLines(['The development server is not running.']));
    }, POLL_INTERVAL_MS);
    return () => clearInterval(timerId);
  }, []);
  return <LogList title="Notifications and email" lines={lines} />;
}
