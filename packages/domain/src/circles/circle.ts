import { z } from 'zod';

import { personNameSchema } from '../accounts/account';
import { sixDigitCodeSchema } from '../api/fields';
import type { Device } from '../devices/device';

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

export const circleCreationSchema = z.object({
  pairingCode: sixDigitCodeSchema,
  seniorName: personNameSchema,
});
export type CircleCreationInput = z.input<typeof circleCreationSchema>;

export interface CircleEvents {
  'circle:changed': (circle: CircleDetails) => void;
}
