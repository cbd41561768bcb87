export interface LocalNotification {
  id: string;
  circleId: string;
  title: string;
  body: string;
  /** The name under which Android's settings list these notifications. */
  channelName: string;
}

export interface LocalNotifications {
  /** Shows the system's permission dialog, unless the user has already decided. */
  requestPermission(): Promise<void>;
  /** True when the user has denied the permission or turned off the Android channel. */
  isBlocked(): Promise<boolean>;
  /** Opens the system settings in which the user allows the app's notifications. */
  openSettings(): Promise<void>;
  showNotification(notification: LocalNotification): Promise<void>;
  dismissNotifications(): Promise<void>;
  /**
   * Sets the only press listener, and returns a function that removes it. A press that had no
   * listener, such as the one that launched the app, is passed to the next one.
   */
  subscribeToPresses(listener: (circleId: string) => void): () => void;
}
