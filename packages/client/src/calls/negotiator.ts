import type { CallSignal, IceCandidate, PeerConnection, SessionDescription } from '@kinbell/domain';

export interface Negotiator {
  sendOffer(): Promise<void>;
  applySignal(signal: CallSignal): Promise<void>;
}

/** Runs the offer and answer exchange of `peer`. Signals may arrive in any order. */
export function createNegotiator(
  peer: PeerConnection,
  sendSignal: (signal: CallSignal) => void
): Negotiator {
  const queuedCandidates: IceCandidate[] = [];
  let hasRemoteDescription = false;

  async function sendDescription(type: SessionDescription['type']): Promise<void> {
    const { sdp } = await (type === 'offer' ? peer.createOffer() : peer.createAnswer());
    if (!sdp) throw new Error(`${type} has no sdp`);
    await peer.setLocalDescription({ type, sdp });
    sendSignal({ type, sdp });
  }

  return {
    sendOffer: () => sendDescription('offer'),
    async applySignal(signal) {
      if ('candidate' in signal) {
        queuedCandidates.push(signal);
      } else {
        await peer.setRemoteDescription(signal);
        hasRemoteDescription = true;
        if (signal.type === 'offer') await sendDescription('answer');
      }
      if (!hasRemoteDescription) return;
      await Promise.all(queuedCandidates.splice(0).map(item => peer.addIceCandidate(item)));
    },
  };
}
