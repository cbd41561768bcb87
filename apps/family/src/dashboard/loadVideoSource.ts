import type { VideoSource } from '../native/videoPlayer';
import type { SignedInCore } from '../runtime/core';

export async function loadVideoSource(
  { adapters, api, credentials }: SignedInCore,
  circleId: string,
  videoPath: string
): Promise<VideoSource> {
  // The native player cannot refresh an expired access token, so an API request does it first.
  await api.history.getRecentActivity(circleId);
  return {
    uri: adapters.serverUrl + videoPath,
    headers: { Authorization: `Bearer ${await credentials.getToken()}` },
  };
}
