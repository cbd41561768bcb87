import type { CallMedia, LocalStream } from '@kinbell/domain';
import type { CallVideoProps } from '@kinbell/native';
import { type ReactElement, useEffect, useRef } from 'react';

const streamsById = new Map<string, MediaStream>();

function registerStream(stream: MediaStream): string {
  streamsById.set(stream.id, stream);
  return stream.id;
}

function toLocalStream(stream: MediaStream): LocalStream {
  return {
    url: registerStream(stream),
    createPeerConnection(iceServers, { onIceCandidate, onRemoteStream, onStateChange }) {
      const peer = new RTCPeerConnection({ iceServers });
      peer.onicecandidate = ({ candidate }) => candidate && onIceCandidate(candidate);
      peer.ontrack = ({ streams }) => onRemoteStream(registerStream(streams[0]!));
      peer.onconnectionstatechange = () => onStateChange(peer.connectionState);
      for (const track of stream.getTracks()) peer.addTrack(track, stream);
      return peer;
    },
    release: () => stream.getTracks().forEach(track => track.stop()),
  };
}

/** Uses the browser's camera and WebRTC. It plays no ringtone. */
export const browserCallMedia: CallMedia = {
  async openLocalStream() {
    try {
      return toLocalStream(await navigator.mediaDevices.getUserMedia({ audio: true, video: true }));
    } catch (error) {
      if (error instanceof DOMException && error.name === 'NotAllowedError') return null;
      throw error;
    }
  },
  setAudioMode() {},
};

export function BrowserCallVideo({ streamUrl, isSelfView }: CallVideoProps): ReactElement {
  const videoRef = useRef<HTMLVideoElement>(null);
  useEffect(() => {
    videoRef.current!.srcObject = streamsById.get(streamUrl)!;
  }, [streamUrl]);
  return (
    <video
      ref={videoRef}
      data-testid={isSelfView ? 'selfVideo' : 'remoteVideo'}
      autoPlay
      muted={isSelfView}
      style={{
        position: 'absolute',
        width: '100%',
        height: '100%',
        objectFit: isSelfView ? 'cover' : 'contain',
        transform: isSelfView ? 'scaleX(-1)' : undefined,
      }}
    />
  );
}
