import {
  createApi,
  createHttpClient,
  type Credentials,
  getErrorCode,
  type RuntimeScope,
} from '@kinbell/client';
import type { AuthTokens } from '@kinbell/domain';

import type { FamilyAdapters } from '../native/familyAdapters';

/** Refreshes a rejected access token. Concurrent rejections share one refresh request. */
export function createSessionCredentials(
  { keychain, serverUrl }: FamilyAdapters,
  scope: RuntimeScope,
  initialTokens: AuthTokens,
  onSessionEnded: () => void
): Credentials {
  const { auth } = createApi(createHttpClient(serverUrl));
  let tokens = initialTokens;
  let activeRefresh: Promise<boolean> | undefined;

  async function refreshTokens(): Promise<boolean> {
    try {
      const refreshed = await auth.refreshTokens(tokens.refreshToken);
      if (scope.isStopped()) return false;
      await keychain.writeSecret(JSON.stringify(refreshed));
      tokens = refreshed;
      return true;
    } catch (error) {
      if (getErrorCode(error) !== 'unauthenticated') throw error;
      onSessionEnded();
      return false;
    } finally {
      activeRefresh = undefined;
    }
  }

  return {
    getToken: async () => tokens.accessToken,
    async handleRejection(_code, rejectedToken) {
      if (rejectedToken !== tokens.accessToken) return true;
      activeRefresh ??= refreshTokens();
      return activeRefresh;
    },
  };
}
