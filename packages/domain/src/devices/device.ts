import { z } from 'zod';

import { idSchema, instantSchema, timezoneSchema, versionSchema } from '../api/fields';
import { type LocaleSetting, localeSettingSchema } from '../i18n/locale';
import { MINUTE_MS } from '../time/durations';

export const PAIRING_CODE_LIFETIME_MS = 15 * MINUTE_MS;
export const HEARTBEAT_INTERVAL_MS = MINUTE_MS;

/** The conditions on a tablet that reminders depend on, in setup order. */
export const SETUP_CHECKS = [
  'notifications',
  'exactAlarms',
  'microphone',
  'camera',
  'speechRecognition',
  'voice',
  'homeApp',
  'screenLock',
] as const;
export type SetupCheck = (typeof SETUP_CHECKS)[number];

/** True for each check that passes. */
export type SetupStatus = Record<SetupCheck, boolean>;

export const deviceSettingsSchema = z.object({
  locale: localeSettingSchema,
  voiceVolume: z.int().min(0).max(100),
  textSize: z.enum(['L', 'XL']),
});
export type DeviceSettings = z.infer<typeof deviceSettingsSchema>;

export const DEFAULT_DEVICE_SETTINGS: DeviceSettings = {
  locale: 'device',
  voiceVolume: 70,
  textSize: 'L',
};

export interface Device extends DeviceSettings {
  id: string;
  circleId: string | null;
  pairingCode: string | null;
  codeExpiresAt: string | null;
  pairedAt: string | null;
  timezone: string;
  lastSeenAt: string;
  /** Empty, because notifications use no push vendor. */
  pushToken: string;
  /** Null until the first heartbeat. */
  setupStatus: SetupStatus | null;
  /** The tablet's clock minus the server's, at the last heartbeat. */
  clockOffsetMs: number;
  /** The `version` of each reminder that the tablet stores, by reminder id. */
  reminderVersions: Record<string, number>;
}

export const deviceRegistrationSchema = z.object({
  timezone: timezoneSchema,
  locale: localeSettingSchema,
});

export interface DeviceRegistrationInput {
  timezone: string;
  locale: LocaleSetting;
}

export interface DeviceRegistration {
  deviceToken: string;
  pairingCode: string;
  codeExpiresAt: string;
}

export const heartbeatSchema = deviceSettingsSchema.extend({
  timezone: timezoneSchema,
  sentAt: instantSchema,
  setupStatus: z.record(z.enum(SETUP_CHECKS), z.boolean()).nullable(),
  reminderVersions: z.record(idSchema, versionSchema),
});
export type Heartbeat = z.infer<typeof heartbeatSchema>;

export interface DeviceEvents {
  'device:updated': (device: Device) => void;
}
