import type { IceCandidate, IceServer, SessionDescription } from './call';

/** The subset of `RTCPeerConnection` that negotiation uses. */
export interface PeerConnection {
  createOffer(): Promise<{ sdp?: string }>;
  createAnswer(): Promise<{ sdp?: string }>;
  setLocalDescription(description: SessionDescription): Promise<void>;
  setRemoteDescription(description: SessionDescription): Promise<void>;
  /** Rejects until `setRemoteDescription` has resolved. */
  addIceCandidate(candidate: IceCandidate): Promise<void>;
  close(): void;
}

export type PeerState = 'new' | 'connecting' | 'connected' | 'disconnected' | 'failed' | 'closed';

export interface PeerListener {
  onIceCandidate(candidate: IceCandidate): void;
  onRemoteStream(streamUrl: string): void;
  onStateChange(state: PeerState): void;
}

/** The front camera and the microphone, which stay in use until `release`. */
export interface LocalStream {
  url: string;
  /** Creates a connection that sends this stream. */
  createPeerConnection(iceServers: IceServer[], listener: PeerListener): PeerConnection;
  release(): void;
}

/** The callee hears `ringtone` and the caller hears `ringback`. */
export type CallAudioMode = 'off' | 'ringtone' | 'ringback' | 'speaker';

export interface CallMedia {
  /** Resolves to null when either permission is denied, and rejects when capture fails. */
  openLocalStream(): Promise<LocalStream | null>;
  setAudioMode(mode: CallAudioMode): void;
}
