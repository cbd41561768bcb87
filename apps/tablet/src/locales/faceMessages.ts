import { defineMessages } from '@kinbell/domain';

import type { Expression } from '../face/expressions';

export const faceMessages = defineMessages<Expression>({
  en: {
    idle: 'Kinbell is smiling',
    listening: 'Kinbell is listening',
    thinking: 'Kinbell is thinking',
    speaking: 'Kinbell is speaking',
    happy: 'Kinbell is happy',
    concerned: 'Kinbell is concerned',
  },
  es: {
    idle: 'Kinbell sonríe',
    listening: 'Kinbell escucha',
    thinking: 'Kinbell piensa',
    speaking: 'Kinbell habla',
    happy: 'Kinbell se alegra',
    concerned: 'Kinbell se preocupa',
  },
  zh: {
    idle: 'Kinbell 在微笑',
    listening: 'Kinbell 在听',
    thinking: 'Kinbell 在思考',
    speaking: 'Kinbell 在说话',
    happy: 'Kinbell 很高兴',
    concerned: 'Kinbell 有些担心',
  },
});
