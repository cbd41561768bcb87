import { z } from 'zod';

import type { ErrorBody } from '../api/errors';
import { idSchema } from '../api/fields';
import { SECOND_MS } from '../time/durations';

export const RING_TIMEOUT_MS = 45 * SECOND_MS;
export const CALL_HEARTBEAT_INTERVAL_MS = 5 * SECOND_MS;
/** An active call expires this long after the tablet's last `call:heartbeat`. */
export const CALL_LEASE_MS = 30 * SECOND_MS;

const reportedEndReasonSchema = z.enum([
  'hangUp',
  'noAnswer',
  'connectionLost',
  'mediaUnavailable',
]);
/** The reasons that a participant can give in `call:end`. The server determines the others. */
export type ReportedEndReason = z.infer<typeof reportedEndReasonSchema>;
export type CallEndReason =
  ReportedEndReason | 'declined' | 'busy' | 'deviceOffline' | 'accessRevoked';

export interface Call {
  id: string;
  circleId: string;
  callerId: string;
  startedAt: string;
  state: 'ringing' | 'active' | 'ended' | 'missed' | 'declined';
  /** The Socket.IO room that reaches the calling phone, also after it reconnects. */
  roomName: string;
  /** Null while the call is ringing or active. */
  endReason: CallEndReason | null;
}

export interface IceServer {
  urls: string;
  username: string;
  credential: string;
}

const sessionDescriptionSchema = z.object({ type: z.enum(['offer', 'answer']), sdp: z.string() });
export type SessionDescription = z.infer<typeof sessionDescriptionSchema>;

const iceCandidateSchema = z.object({
  candidate: z.string(),
  sdpMid: z.string().nullish(),
  sdpMLineIndex: z.int().min(0).nullish(),
});
export type IceCandidate = z.infer<typeof iceCandidateSchema>;

export const callReferenceSchema = z.object({ callId: idSchema });
export const callRingSchema = callReferenceSchema.extend({ circleId: idSchema });
export const callEndSchema = callReferenceSchema.extend({ reason: reportedEndReasonSchema });
export const callSignalSchema = callReferenceSchema.extend({
  signal: z.union([sessionDescriptionSchema, iceCandidateSchema]),
});

export type CallReference = z.infer<typeof callReferenceSchema>;
export type CallRingInput = z.infer<typeof callRingSchema>;
export type CallEndInput = z.infer<typeof callEndSchema>;
export type CallSignalInput = z.infer<typeof callSignalSchema>;
export type CallSignal = CallSignalInput['signal'];

export type CallStatus = Pick<Call, 'endReason'>;
export type CallResponse = CallStatus | ErrorBody;
type Acknowledge = (response: CallResponse) => void;

export interface CallClientEvents {
  'call:ring': (input: CallRingInput, acknowledge: Acknowledge) => void;
  'call:answer': (input: CallReference, acknowledge: Acknowledge) => void;
  'call:signal': (input: CallSignalInput, acknowledge: Acknowledge) => void;
  'call:heartbeat': (input: CallReference, acknowledge: Acknowledge) => void;
  'call:end': (input: CallEndInput, acknowledge?: Acknowledge) => void;
}

/** `call:missed` reaches the whole circle; the other events reach only the two participants. */
export interface CallEvents {
  'call:ring': (call: Call, iceServers: IceServer[], acknowledge: (callId: string) => void) => void;
  'call:answer': (call: Call, iceServers: IceServer[]) => void;
  'call:signal': (input: CallSignalInput) => void;
  'call:end': (call: Call) => void;
  'call:missed': (call: Call) => void;
}
