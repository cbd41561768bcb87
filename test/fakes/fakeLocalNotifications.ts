import type {
  LocalNotification,
  LocalNotifications,
} from '../../apps/family/src/native/localNotifications';
import { createPressBuffer } from '../../apps/family/src/notifications/pressBuffer';

export class FakeLocalNotifications implements LocalNotifications {
  private readonly pressBuffer = createPressBuffer();
  displayed: LocalNotification[] = [];
  permissionRequestCount = 0;
  isPermissionDenied = false;
  openSettingsCount = 0;
  emitPress = this.pressBuffer.emitPress;
  subscribeToPresses = this.pressBuffer.subscribeToPresses;

  async requestPermission() {
    this.permissionRequestCount++;
  }

  async isBlocked() {
    return this.isPermissionDenied;
  }

  async openSettings() {
    this.openSettingsCount++;
  }

  async showNotification(notification: LocalNotification) {
    this.displayed.push(notification);
  }

  async dismissNotifications() {
    this.displayed = [];
  }
}
