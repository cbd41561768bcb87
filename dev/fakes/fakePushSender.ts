import type { NotificationData, PushMessage } from '@kinbell/domain';

import type { PushSender } from '../../apps/server/src/notifications/pushSender';

interface RecordedPush extends PushMessage {
  deviceOrAccountId: string;
}

export class FakePushSender implements PushSender {
  readonly messages: RecordedPush[] = [];

  async send(
    deviceOrAccountId: string,
    title: string,
    body: string,
    data: NotificationData
  ): Promise<void> {
    this.messages.push({ deviceOrAccountId, title, body, data });
  }
}
