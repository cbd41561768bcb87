import type { RequestErrorCode } from '@kinbell/domain';
import { Banner, errorMessages, useMessages } from '@kinbell/ui';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

interface ErrorBannerProps {
  errorCode: RequestErrorCode | undefined;
}

export function ErrorBanner({ errorCode }: ErrorBannerProps): ReactElement | null {
  const t = useMessages(errorMessages);
  return errorCode ? <Banner tone="danger" icon={TriangleAlert} message={t(errorCode)} /> : null;
}
