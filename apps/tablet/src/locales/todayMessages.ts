import { defineMessages } from '@kinbell/domain';

export const todayMessages = defineMessages({
  en: {
    title: 'Today',
    empty: 'No reminders today',
    doneAt: 'Done at {{time}}',
    notConfirmed: 'Not confirmed',
    ringsAgainAt: 'Rings again at {{time}}',
    upcoming: 'Coming up',
    alreadyDone: 'I already did this',
  },
  es: {
    title: 'Hoy',
    empty: 'Hoy no hay recordatorios',
    doneAt: 'Hecho · {{time}}',
    notConfirmed: 'Sin confirmar',
    ringsAgainAt: 'Vuelve a sonar · {{time}}',
    upcoming: 'Más adelante',
    alreadyDone: 'Ya lo hice',
  },
  zh: {
    title: '今天',
    empty: '今天没有提醒',
    doneAt: '{{time}} 已完成',
    notConfirmed: '未确认',
    ringsAgainAt: '{{time}} 再提醒',
    upcoming: '还没到时间',
    alreadyDone: '我已经做了',
  },
});
