import type { SetupCheck } from '@kinbell/domain';

import type { DeviceSetup } from '../../apps/tablet/src/native/deviceSetup';

export class FakeDeviceSetup implements DeviceSetup {
  readonly failingChecks = new Set<SetupCheck>();

  async runCheck(check: SetupCheck) {
    return !this.failingChecks.has(check);
  }

  async fixCheck(check: SetupCheck) {
    this.failingChecks.delete(check);
  }
}
