import process from 'node:process';

import { getDefaultConfig } from 'expo/metro-config.js';

const HTTPS_ORIGIN_PATTERN = /^https:\/\/[^\s/?#]+\/?$/;

/** Returns Expo's default configuration. Throws when a release bundle could reach no server. */
export function createMetroConfig(appDirectory) {
  const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL ?? '';
  if (process.env.NODE_ENV === 'production' && !HTTPS_ORIGIN_PATTERN.test(serverUrl)) {
    throw new Error(
      `EXPO_PUBLIC_SERVER_URL must be an https:// URL without a path in a release build; got "${serverUrl}"`
    );
  }
  // Metro inlines the URL into a cached module, so the URL is part of the cache key.
  return { ...getDefaultConfig(appDirectory), cacheVersion: serverUrl };
}
