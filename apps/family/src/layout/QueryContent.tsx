import type { RequestErrorCode } from '@kinbell/domain';
import {
  Button,
  commonMessages,
  EmptyState,
  errorMessages,
  LoadingState,
  useMessages,
} from '@kinbell/ui';
import type { SerializedError } from '@reduxjs/toolkit';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement, ReactNode } from 'react';

import { navigationMessages } from '../locales/navigationMessages';

export interface QueryState<Data> {
  currentData?: Data;
  error?: RequestErrorCode | SerializedError;
  refetch(): unknown;
}

interface QueryContentProps<Data> {
  query: QueryState<Data>;
  children(data: Data): ReactNode;
}

/** Renders `children` with the query's data, or its loading or error state while it has none. */
export function QueryContent<Data>({ query, children }: QueryContentProps<Data>): ReactElement {
  const t = useMessages(navigationMessages);
  const tCommon = useMessages(commonMessages);
  const tError = useMessages(errorMessages);
  if (query.currentData !== undefined) return <>{children(query.currentData)}</>;
  if (!query.error) return <LoadingState />;
  const errorCode = typeof query.error === 'string' ? query.error : 'internal';
  return (
    <EmptyState icon={CloudOff} title={t('loadFailed')} message={tError(errorCode)}>
      <Button variant="outlined" label={tCommon('retry')} onPress={query.refetch} />
    </EmptyState>
  );
}
