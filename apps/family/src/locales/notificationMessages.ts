import { defineMessages } from '@kinbell/domain';

export const notificationMessages = defineMessages({
  en: {
    channelName: 'Reminders, call requests and tablet status',
    blockedTitle: 'Notifications are off',
    blockedMessage: 'Alerts only reach you by email.',
    openSettings: 'Turn on in Settings',
  },
  es: {
    channelName: 'Recordatorios, peticiones de llamada y estado de la tableta',
    blockedTitle: 'Notificaciones desactivadas',
    blockedMessage: 'Los avisos solo te llegan por correo.',
    openSettings: 'Activar en Ajustes',
  },
  zh: {
    channelName: '提醒、通话请求和平板状态',
    blockedTitle: '通知已关闭',
    blockedMessage: '你只能通过邮件收到通知。',
    openSettings: '去设置中开启',
  },
});
