import type { Locale, SetupCheck } from '@kinbell/domain';

export interface DeviceSetup {
  /** Resolves to true when `check` passes. Shows no dialog. */
  runCheck(check: SetupCheck, locale: Locale): Promise<boolean>;
  /** Requests the permission, starts the download or opens the system settings page. */
  fixCheck(check: SetupCheck, locale: Locale): Promise<void>;
}
