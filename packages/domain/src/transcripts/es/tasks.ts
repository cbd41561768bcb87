import type { TaskRules } from '../phraseTables';
import { MEDICINE } from './vocabulary';

const EXERCISE = '(camin*|pase*|andar|vuelta|ejercicio*|estiramientos|gimnasia|terapia)';
/** "Me la tomé con el desayuno" is not about breakfast. */
const exceptions = [
  '(con|en|de|del) [el|la|un vaso de] (desayun*|almuerzo|almorzar|comida|comer|cena|cenar)',
  'con [el|la|un (vaso|poco) de] (agua|leche)',
];

export const tasks: TaskRules = {
  kinds: {
    medicine: { phrases: [MEDICINE, 'crema|inyect*|(la|las) (de|del)'] },
    measurement: {
      phrases: ['presión|tensión|azúcar|glucosa|temperatura|peso|pesé|pesa*|medí|medido|medir*'],
    },
    pet: { phrases: ['gato|gata|perro|perra'] },
    housework: { phrases: ['plantas|ropa|platos|puerta'] },
    exercise: { phrases: [EXERCISE] },
    meal: { phrases: ['desayun*|almuerzo|almor*|comí|comid*|comer|cena*|cené'], exceptions },
    drink: { phrases: ['agua|agüita|leche|hidrat*|líquidos'], exceptions },
    personalCare: { phrases: ['bañ*|duch*|dientes|audífonos|medias'] },
  },
  dayPeriods: {
    morning: { phrases: ['mañana|desayun*|temprano|tempranito'] },
    afternoon: { phrases: ['mediodía|almuerzo|almorzar'] },
    evening: { phrases: ['noche|cena|cenar'] },
  },
  careRoutine: {
    phrases: [
      'medí|medido|medir*|revisé|chequé|chequeé|controlé',
      `(sí|ya|acabo|listo|mi|mis|los|hecho) & (${EXERCISE}|agua|presión|tensión|azúcar|glucosa|temperatura)`,
    ],
  },
};
