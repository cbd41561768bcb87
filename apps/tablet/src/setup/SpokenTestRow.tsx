import { classifyReply } from '@kinbell/domain';
import { Badge, Button, useLocale, useMessages } from '@kinbell/ui';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { type ReactElement, useEffect, useState } from 'react';

import { startAbortableTask } from '../activity/abortableTask';
import { selectCurrentActivity } from '../activity/activitySlice';
import { EXPECTED_REPLIES } from '../locales/alertMessages';
import { setupMessages } from '../locales/setupMessages';
import { useCore, useTabletSelector } from '../state/hooks';
import { SetupRow } from './SetupRow';

const REPLY_TIMEOUT_MS = 10_000;

type TestStatus =
  'testIdle' | 'testRunning' | 'testPassed' | 'testSpeechFailed' | 'testReplyFailed';

/** Speaks a prompt and listens for a confirmation, exactly as an alert does. */
export function SpokenTestRow(): ReactElement {
  const { voice, logError } = useCore();
  const locale = useLocale();
  const t = useMessages(setupMessages);
  const [status, setStatus] = useState<TestStatus>('testIdle');
  const isInterrupted = useTabletSelector(selectCurrentActivity) !== null;
  const isRunning = status === 'testRunning';
  // The test asks for "done", so it must not resume right after a real alert.
  if (isRunning && isInterrupted) setStatus('testIdle');

  useEffect(() => {
    if (!isRunning) return;
    return startAbortableTask(logError, async signal => {
      if (!(await voice.speakText(t('testRunning'), { signal, isPrompt: true })))
        return setStatus('testSpeechFailed');
      const expectedPhrases = EXPECTED_REPLIES[locale];
      const result = await voice.listenForTurn({
        signal,
        timeoutMs: REPLY_TIMEOUT_MS,
        expectedPhrases,
      });
      const isConfirmed =
        result.status === 'transcript' && classifyReply(result.transcript, locale) === 'confirm';
      setStatus(isConfirmed ? 'testPassed' : 'testReplyFailed');
    });
  }, [isRunning, locale, logError, t, voice]);

  const hasFailed = status === 'testSpeechFailed' || status === 'testReplyFailed';
  return (
    <SetupRow
      title={t('spokenTest')}
      description={t(status)}
      status={
        <>
          {status === 'testPassed' && <Badge tone="primary" icon={Check} label={t('ready')} />}
          {hasFailed && <Badge tone="danger" icon={CircleAlert} label={t('notReady')} />}
        </>
      }
      action={
        <Button
          variant="outlined"
          label={t('startTest')}
          isBusy={isRunning}
          onPress={() => setStatus('testRunning')}
        />
      }
    />
  );
}
