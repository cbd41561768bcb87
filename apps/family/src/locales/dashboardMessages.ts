import { defineMessages } from '@kinbell/domain';

export const dashboardMessages = defineMessages({
  en: {
    switchCircle: 'Switch circle',
    empty: 'No reminders today',
    voice: 'Done by voice',
    tap: 'Done by tap',
    video: 'Done by video',
    missed: 'Missed',
  },
  es: {
    switchCircle: 'Cambiar de círculo',
    empty: 'Hoy no hay recordatorios',
    voice: 'Hecho por voz',
    tap: 'Hecho con un toque',
    video: 'Hecho con video',
    missed: 'Sin confirmar',
  },
  zh: {
    switchCircle: '切换关爱圈',
    empty: '今天没有提醒',
    voice: '语音确认',
    tap: '点按确认',
    video: '视频确认',
    missed: '已错过',
  },
});
