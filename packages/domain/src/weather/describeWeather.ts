import type { Locale } from '../i18n/locale';
import { defineMessages } from '../i18n/messages';
import type { CircleWeather } from './weather';

const forecastMessages = defineMessages({
  en: {
    forecast:
      "It's {{currentTemperature}}° in {{city}}. Expect {{condition}} today, with a high of {{maxTemperature}}° and a low of {{minTemperature}}°.",
    clear: 'clear skies',
    partlyCloudy: 'some clouds',
    cloudy: 'cloudy skies',
    fog: 'fog',
    drizzle: 'drizzle',
    freezingRain: 'freezing rain',
    rain: 'rain',
    snow: 'snow',
    thunderstorm: 'thunderstorms',
  },
  es: {
    forecast:
      'En {{city}} hace {{currentTemperature}}°. Hoy habrá {{condition}}, con una máxima de {{maxTemperature}}° y una mínima de {{minTemperature}}°.',
    clear: 'cielo despejado',
    partlyCloudy: 'algunas nubes',
    cloudy: 'cielo nublado',
    fog: 'niebla',
    drizzle: 'llovizna',
    freezingRain: 'lluvia helada',
    rain: 'lluvia',
    snow: 'nieve',
    thunderstorm: 'tormentas',
  },
  zh: {
    forecast:
      '{{city}}现在{{currentTemperature}}度。今天{{condition}}，最高{{maxTemperature}}度，最低{{minTemperature}}度。',
    clear: '天气晴朗',
    partlyCloudy: '多云',
    cloudy: '是阴天',
    fog: '有雾',
    drizzle: '有毛毛雨',
    freezingRain: '有冻雨',
    rain: '有雨',
    snow: '有雪',
    thunderstorm: '有雷雨',
  },
});

/** Returns null when there is no forecast. */
export function describeWeather({ city, forecast }: CircleWeather, locale: Locale): string | null {
  if (!city || !forecast) return null;
  const t = forecastMessages.getTranslator(locale);
  return t('forecast', { ...forecast, city: city.name, condition: t(forecast.condition) });
}
