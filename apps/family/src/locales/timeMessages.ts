import { defineMessages } from '@kinbell/domain';

export const timeMessages = defineMessages({
  en: {
    yesterday: 'yesterday',
    today: 'today',
    tomorrow: 'tomorrow',
    dayAtTime: '{{day}} at {{time}}',
    dayAtFirstHour: '{{day}} at {{time}}',
    minutes: '{{minutes}} min',
    hours_one: '{{count}} hour',
    hours_other: '{{count}} hours',
    hoursAndMinutes: '{{hours}} h {{minutes}} min',
  },
  es: {
    yesterday: 'ayer',
    today: 'hoy',
    tomorrow: 'mañana',
    dayAtTime: '{{day}} a las {{time}}',
    dayAtFirstHour: '{{day}} a la {{time}}',
    minutes: '{{minutes}} min',
    hours_one: '{{count}} hora',
    hours_other: '{{count}} horas',
    hoursAndMinutes: '{{hours}} h {{minutes}} min',
  },
  zh: {
    yesterday: '昨天',
    today: '今天',
    tomorrow: '明天',
    dayAtTime: '{{day}}{{time}}',
    dayAtFirstHour: '{{day}}{{time}}',
    minutes: '{{minutes}}分钟',
    hours_other: '{{count}}小时',
    hoursAndMinutes: '{{hours}}小时{{minutes}}分钟',
  },
});
