import { observeStore } from '@kinbell/client';
import type { PushMessage } from '@kinbell/domain';

import { selectAccount } from '../account/accountSlice';
import { selectCurrentCircle } from '../circles/circleSlice';
import { notificationMessages } from '../locales/notificationMessages';
import type { SignedInCore } from '../runtime/core';
import { permissionChecked } from './notificationSlice';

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
  monitorPermission(core);
}

/**
 * Requests the permission once there is a circle, because only then does the user know what the
 * notifications are about. Checks it again on each return to the foreground.
 */
function monitorPermission({ adapters, store, logError, onStop }: SignedInCore): void {
  const { foreground, localNotifications } = adapters;
  const logFailure = (error: unknown): void =>
    logError('Reading the notification permission failed', error);

  async function checkPermission(): Promise<void> {
    store.dispatch(permissionChecked({ isBlocked: await localNotifications.isBlocked() }));
  }

  onStop(
    observeStore(
      store,
      state => selectCurrentCircle(state) !== undefined,
      hasCircle => {
        if (hasCircle)
          localNotifications.requestPermission().then(checkPermission).catch(logFailure);
      }
    )
  );
  onStop(
    foreground.subscribe(isForeground => {
      if (isForeground) checkPermission().catch(logFailure);
    })
  );
}
