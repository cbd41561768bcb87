import { z } from 'zod';

import { alphanumericCodeSchema, personNameSchema } from '../accounts/account';
import { sixDigitCodeSchema } from '../api/fields';
import type { Device } from '../devices/device';

export const INVITATION_LIFETIME_DAYS = 7;

export interface Circle {
  id: string;
  seniorName: string;
  ownerId: string;
  /** Null while no tablet is paired. */
  deviceId: string | null;
  /** The time zone of the current or most recent tablet. */
  timezone: string;
}

export interface Membership {
  circleId: string;
  accountId: string;
  role: 'owner' | 'member';
  seesConfirmations: boolean;
}

export interface Member extends Membership {
  displayName: string;
  avatarUrl: string | null;
}

export interface CircleDetails extends Circle {
  device: Device | null;
  members: Member[];
}

export interface Invitation {
  code: string;
  expiresAt: string;
}

export interface AcceptedInvitation extends Membership {
  circle: CircleDetails;
}

export const circleCreationSchema = z.object({
  pairingCode: sixDigitCodeSchema,
  seniorName: personNameSchema,
});
export type CircleCreationInput = z.input<typeof circleCreationSchema>;

export const deviceReplacementSchema = circleCreationSchema.pick({ pairingCode: true });
export type DeviceReplacementInput = z.input<typeof deviceReplacementSchema>;

export const membershipCreationSchema = z.object({ code: alphanumericCodeSchema });
export type MembershipCreationInput = z.input<typeof membershipCreationSchema>;

export const membershipUpdateSchema = z.object({ seesConfirmations: z.boolean() });
export type MembershipUpdate = z.infer<typeof membershipUpdateSchema>;

export interface CircleEvents {
  'circle:changed': (circle: CircleDetails) => void;
}

/** Returns who owns `circle` after its owner leaves. Without another member, it is deleted. */
export function findNextOwner(circle: CircleDetails): Member | undefined {
  const candidates = circle.members.filter(member => member.role !== 'owner');
  return candidates.find(member => member.seesConfirmations) ?? candidates[0];
}
