import type { LocalNotifications } from '../native/localNotifications';

export interface PressBuffer {
  emitPress(circleId: string): void;
  subscribeToPresses: LocalNotifications['subscribeToPresses'];
}

/** Holds the latest notification press until a listener exists. */
export function createPressBuffer(): PressBuffer {
  let listener: ((circleId: string) => void) | undefined;
  let pendingCircleId: string | undefined;

  function emitPress(circleId: string): void {
    pendingCircleId = listener ? undefined : circleId;
    listener?.(circleId);
  }

  return {
    emitPress,
    subscribeToPresses(nextListener) {
      listener = nextListener;
      if (pendingCircleId) emitPress(pendingCircleId);
      return () => {
        listener = undefined;
      };
    },
  };
}
