export const DEV_SERVER_PORT = 3000;
export const DEV_RECORDS_PORT = 3001;
export const DEV_PREVIEW_PORT = 8090;

export const DEV_PASSWORD = 'kinbell-dev';
export const DEV_OWNER = { email: 'ana@example.com', displayName: 'Ana' };
export const DEV_MEMBER = { email: 'david@example.com', displayName: 'David' };
export const DEV_DEVICE_TOKEN = 'device_development';

/** Keeps the Expo CLI from using the network or opening a window. */
export const EXPO_VARIABLES = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};
