import type {
  CallAudioMode,
  CallMedia,
  IceCandidate,
  IceServer,
  PeerConnection,
  PeerListener,
  SessionDescription,
} from '@kinbell/domain';

/** Its SDP is the URL of its stream. It connects once it has both descriptions and a candidate. */
class FakePeerConnection implements PeerConnection {
  readonly iceServers: IceServer[];
  readonly listener: PeerListener;
  readonly remoteCandidates: IceCandidate[] = [];
  isClosed = false;
  private readonly streamUrl: string;
  private hasLocalDescription = false;
  private hasRemoteDescription = false;

  constructor(streamUrl: string, iceServers: IceServer[], listener: PeerListener) {
    this.streamUrl = streamUrl;
    this.iceServers = iceServers;
    this.listener = listener;
  }

  async createOffer() {
    return { sdp: this.streamUrl };
  }

  async createAnswer() {
    return { sdp: this.streamUrl };
  }

  async setLocalDescription() {
    this.hasLocalDescription = true;
    // The candidate is sent ahead of the description, so the other side must queue it.
    this.listener.onIceCandidate({ candidate: `candidate:${this.streamUrl}`, sdpMid: '0' });
    this.connectIfReady();
  }

  async setRemoteDescription({ sdp }: SessionDescription) {
    this.hasRemoteDescription = true;
    this.listener.onRemoteStream(sdp);
  }

  async addIceCandidate(candidate: IceCandidate) {
    if (!this.hasRemoteDescription) throw new Error('remote description is not set');
    this.remoteCandidates.push(candidate);
    this.connectIfReady();
  }

  close() {
    this.isClosed = true;
  }

  private connectIfReady() {
    if (this.hasLocalDescription && this.remoteCandidates.length > 0) {
      this.listener.onStateChange('connected');
    }
  }
}

export class FakeCallMedia implements CallMedia {
  /** A pending promise reproduces an open permission dialog. */
  hasPermission: boolean | Promise<boolean> = true;
  isCaptureFailing = false;
  isPeerCreationFailing = false;
  audioMode: CallAudioMode = 'off';
  openStreamCount = 0;
  /** The most recent connection. */
  peer: FakePeerConnection | null = null;

  async openLocalStream() {
    if (!(await this.hasPermission)) return null;
    if (this.isCaptureFailing) throw new Error('camera is in use');
    this.openStreamCount++;
    const url = `stream:${crypto.randomUUID()}`;
    return {
      url,
      createPeerConnection: (iceServers: IceServer[], listener: PeerListener) => {
        if (this.isPeerCreationFailing) throw new Error('iceServers contains a malformed URL');
        this.peer = new FakePeerConnection(url, iceServers, listener);
        return this.peer;
      },
      release: () => void this.openStreamCount--,
    };
  }

  setAudioMode(mode: CallAudioMode) {
    this.audioMode = mode;
  }
}
