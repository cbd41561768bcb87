import { defineMessages } from '@kinbell/domain';

export const weatherMessages = defineMessages({
  en: {
    title: 'Weather city',
    noCity: 'Choose one to add weather to briefings',
    noProvider: 'Your Kinbell server has no weather service, so briefings leave the weather out.',
    searchLabel: 'Where does {{name}} live?',
    searchPlaceholder: 'City or town',
    searchHint: 'To narrow it down, add a state or country: “Portland, ME”.',
    noResults: 'No city found',
    noResultsHint: 'Try its English or local name in Latin letters, or a larger town nearby.',
    population: 'Pop. {{population}}',
  },
  es: {
    title: 'Ciudad para el tiempo',
    noCity: 'Elige una para incluir el tiempo en el resumen',
    noProvider: 'Tu servidor de Kinbell no tiene servicio del tiempo, así que el resumen lo omite.',
    searchLabel: '¿Dónde vive {{name}}?',
    searchPlaceholder: 'Ciudad o pueblo',
    searchHint: 'Para afinar, añade el país: «Córdoba, Argentina».',
    noResults: 'No se encontró la ciudad',
    noResultsHint: 'Prueba con su nombre local o en inglés, o con una ciudad cercana más grande.',
    population: '{{population}} hab.',
  },
  zh: {
    title: '天气城市',
    noCity: '选择城市后，简报会播报天气',
    noProvider: '你的 Kinbell 服务器没有天气服务，简报不会播报天气。',
    searchLabel: '{{name}}住在哪里？',
    searchPlaceholder: '城市的拼音或英文名',
    searchHint: '请用拼音或英文输入，例如“Shanghai”。',
    noResults: '没有找到这个城市',
    noResultsHint: '请用拼音或英文名搜索，或者试试附近较大的城市。',
    population: '人口 {{population}}',
  },
});
