import type {
  Device,
  DeviceRegistration,
  DeviceRegistrationInput,
  Heartbeat,
} from '@kinbell/domain';

import type { HttpClient } from './httpClient';

export interface DeviceApi {
  registerDevice(input: DeviceRegistrationInput): Promise<DeviceRegistration>;
  getDevice(): Promise<Device>;
  sendHeartbeat(heartbeat: Heartbeat): Promise<Device>;
  unpairDevice(): Promise<void>;
}

export function createDeviceApi(http: HttpClient): DeviceApi {
  return {
    registerDevice: input => http.post('/devices', input),
    getDevice: () => http.get('/devices/me'),
    sendHeartbeat: heartbeat => http.post('/devices/me/heartbeat', heartbeat),
    unpairDevice: () => http.delete('/devices/me'),
  };
}
