import { observeStore } from '@kinbell/client';
import type { PushMessage } from '@kinbell/domain';

import { selectAccount } from '../account/accountSlice';
import { selectCurrentCircle } from '../circles/circleSlice';
import { notificationMessages } from '../locales/notificationMessages';
import type { SignedInCore } from '../runtime/core';

/** Shows each notification from the server as a local notification. */
export function startNotifications(core: SignedInCore): void {
  const { connection, store, logError, onStop } = core;
  const { localNotifications } = core.adapters;
  const shownIds = new Set<string>();

  async function showNotification({ title, body, data }: PushMessage): Promise<void> {
    const { notificationId: id, circleId } = data;
    // The server repeats the event whenever it retries the email.
    if (shownIds.has(id)) return;
    const t = notificationMessages.getTranslator(selectAccount(store.getState())!.locale);
    const channelName = t('channelName');
    await localNotifications.showNotification({ id, circleId, title, body, channelName });
    shownIds.add(id);
  }

  connection.socket.on('notification:created', message => {
    showNotification(message).catch(error => logError('Showing a notification failed', error));
  });
  // After sign-out, the account's notifications must not stay on the phone.
  onStop(() => {
    localNotifications
      .dismissNotifications()
      .catch(error => core.adapters.logError('Dismissing notifications failed', error));
  });
  requestPermissionWithFirstCircle(core);
}

/** Waits for a circle, because only then does the user know what the notifications are about. */
function requestPermissionWithFirstCircle(core: SignedInCore): void {
  const { adapters, store, logError, onStop } = core;
  const unsubscribe = observeStore(
    store,
    state => selectCurrentCircle(state) !== undefined,
    hasCircle => {
      if (!hasCircle) return;
      adapters.localNotifications
        .requestPermission()
        .catch(error => logError('Requesting the notification permission failed', error));
    }
  );
  onStop(unsubscribe);
}
