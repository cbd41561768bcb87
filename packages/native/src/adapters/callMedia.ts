import {
  type CallAudioMode,
  type CallMedia,
  type IceServer,
  type LocalStream,
  type PeerConnection,
  type PeerListener,
  RING_TIMEOUT_MS,
  SECOND_MS,
} from '@kinbell/domain';
import InCallManager from 'react-native-incall-manager';
import {
  mediaDevices,
  type MediaStream,
  permissions,
  RTCPeerConnection,
} from 'react-native-webrtc';

// startRingtone vibrates only when its pattern is an array.
const NO_VIBRATION = 0;

function createPeerConnection(
  stream: MediaStream,
  iceServers: IceServer[],
  listener: PeerListener
): PeerConnection {
  const peer = new RTCPeerConnection({ iceServers });
  for (const track of stream.getTracks()) peer.addTrack(track, stream);
  peer.addEventListener('icecandidate', ({ candidate }) => {
    if (candidate) listener.onIceCandidate(candidate.toJSON());
  });
  // RTCView binds a stream's video track once, so an audio track must not announce the stream.
  peer.addEventListener('track', ({ track, streams: [remoteStream] }) => {
    if (remoteStream && track?.kind === 'video') listener.onRemoteStream(remoteStream.toURL());
  });
  peer.addEventListener('connectionstatechange', () =>
    listener.onStateChange(peer.connectionState)
  );
  return peer;
}

async function openLocalStream(): Promise<LocalStream | null> {
  // With one permission denied, getUserMedia resolves without that track instead of rejecting.
  for (const name of ['camera', 'microphone']) {
    if (!(await permissions.request({ name }))) return null;
  }
  const stream = await mediaDevices.getUserMedia({ audio: true, video: { facingMode: 'user' } });
  return {
    url: stream.toURL(),
    createPeerConnection: (iceServers, listener) =>
      createPeerConnection(stream, iceServers, listener),
    release() {
      for (const track of stream.getTracks()) track.stop();
      stream.release();
    },
  };
}

// `media: 'video'` routes audio to the speaker unless a headset is connected.
function setAudioMode(mode: CallAudioMode): void {
  switch (mode) {
    case 'ringtone':
      // The native timeout also applies while JavaScript timers are suspended.
      InCallManager.startRingtone(
        '_DEFAULT_',
        NO_VIBRATION,
        'playback',
        RING_TIMEOUT_MS / SECOND_MS
      );
      break;
    case 'ringback':
      InCallManager.start({ media: 'video', ringback: '_DTMF_' });
      break;
    case 'speaker':
      InCallManager.stopRingback();
      InCallManager.start({ media: 'video' });
      break;
    case 'off':
      InCallManager.stopRingtone();
      InCallManager.stop();
  }
}

export const callMedia: CallMedia = { openLocalStream, setAudioMode };
