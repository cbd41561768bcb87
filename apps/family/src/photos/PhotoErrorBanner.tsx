import type { RequestErrorCode } from '@kinbell/domain';
import { Banner, useMessages } from '@kinbell/ui';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { ErrorBanner } from '../forms/ErrorBanner';
import { photoMessages } from '../locales/photoMessages';

const FILE_ERROR_CODES = ['invalidInput', 'payloadTooLarge', 'unsupportedMediaType'] as const;

interface PhotoErrorBannerProps {
  errorCode: RequestErrorCode | undefined;
}

/** Like `ErrorBanner`, but says what is wrong with a refused image. */
export function PhotoErrorBanner({ errorCode }: PhotoErrorBannerProps): ReactElement {
  const t = useMessages(photoMessages);
  const fileErrorCode = FILE_ERROR_CODES.find(code => code === errorCode);
  if (!fileErrorCode) return <ErrorBanner errorCode={errorCode} />;
  return <Banner tone="danger" icon={TriangleAlert} message={t(fileErrorCode)} />;
}
