import type { Credentials } from '@kinbell/client';
import type { Keychain } from '@kinbell/native';

export interface DeviceCredentials extends Credentials {
  saveToken(deviceToken: string): Promise<void>;
}

/** Only an explicit `deviceRevoked` calls `onRevoked`; a keychain or network error never does. */
export function createDeviceCredentials(
  keychain: Keychain,
  onRevoked: () => void
): DeviceCredentials {
  let token: string | null = null;
  return {
    async getToken() {
      token ??= await keychain.readSecret();
      return token;
    },
    async saveToken(deviceToken) {
      await keychain.writeSecret(deviceToken);
      token = deviceToken;
    },
    async handleRejection(code) {
      if (code === 'deviceRevoked') onRevoked();
      return false;
    },
  };
}
