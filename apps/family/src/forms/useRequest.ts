import { ApiError, getErrorCode } from '@kinbell/client';
import type { RequestErrorCode } from '@kinbell/domain';
import { useRef, useState } from 'react';

import { useCore } from '../state/hooks';

export interface RequestState {
  /** Runs `operation`, unless one is already running. Never rejects. */
  runRequest(operation: () => Promise<unknown>): Promise<void>;
  isBusy: boolean;
  errorCode: RequestErrorCode | undefined;
}

export function useRequest(): RequestState {
  const { logError } = useCore();
  // A ref also blocks a second tap that arrives before the next render.
  const isRunningRef = useRef(false);
  const [isBusy, setIsBusy] = useState(false);
  const [errorCode, setErrorCode] = useState<RequestErrorCode>();

  async function runRequest(operation: () => Promise<unknown>): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsBusy(true);
    setErrorCode(undefined);
    try {
      await operation();
    } catch (error) {
      if (!(error instanceof ApiError)) logError('Request failed', error);
      setErrorCode(getErrorCode(error));
    }
    isRunningRef.current = false;
    setIsBusy(false);
  }

  return { runRequest, isBusy, errorCode };
}
