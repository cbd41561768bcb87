import { defineMessages } from '@kinbell/domain';

export const notificationMessages = defineMessages({
  en: { channelName: 'Reminders, call requests and tablet status' },
  es: { channelName: 'Recordatorios, peticiones de llamada y estado de la tableta' },
  zh: { channelName: '提醒、通话请求和平板状态' },
});
