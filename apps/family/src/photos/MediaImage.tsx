import { selectIsOffline } from '@kinbell/client';
import { getMediaId } from '@kinbell/domain';
import { Image, type ImageProps } from 'expo-image';
import { type ReactElement, type ReactNode, useEffect, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useFamilySelector, useServices } from '../state/hooks';

interface MediaImageProps extends Pick<ImageProps, 'accessibilityLabel' | 'contentFit'> {
  path: string;
  /** Renders instead of the image after it has failed to load. */
  renderFailure?(retryLoad: () => void): ReactNode;
}

/** Fills its parent with the authenticated image at `path`, cached by media id. */
export function MediaImage({
  path,
  renderFailure,
  ...imageProps
}: MediaImageProps): ReactElement | null {
  const { adapters, api, credentials } = useServices();
  const isOffline = useFamilySelector(selectIsOffline);
  const [token, setToken] = useState<string | null>(null);
  const [failedPath, setFailedPath] = useState<string | null>(null);

  useEffect(() => void credentials.getToken().then(setToken), [credentials]);
  useEffect(() => {
    if (!isOffline) setFailedPath(null);
  }, [isOffline]);

  const source = useMemo(
    () => ({
      uri: adapters.serverUrl + path,
      headers: { Authorization: `Bearer ${token}` },
      cacheKey: getMediaId(path),
    }),
    [adapters.serverUrl, path, token]
  );

  /** The native loader cannot refresh an expired access token, so an API request does it. */
  async function retryWithCurrentToken(): Promise<void> {
    await api.auth.getAccount();
    const currentToken = await credentials.getToken();
    if (currentToken === token) setFailedPath(path);
    else setToken(currentToken);
  }

  if (!token) return null;
  if (failedPath === path) return <>{renderFailure?.(() => setFailedPath(null))}</>;
  return (
    <Image
      key={token}
      source={source}
      onError={() => retryWithCurrentToken().catch(() => setFailedPath(path))}
      style={StyleSheet.absoluteFill}
      {...imageProps}
    />
  );
}
