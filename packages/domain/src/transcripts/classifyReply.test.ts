import { describe, expect, it } from 'vitest';

import { classifyReply, isCompletionStatement } from './classifyReply';

function listCases(transcriptsByLocale) {
  return Object.entries(transcriptsByLocale).flatMap(([locale, transcripts]) =>
    transcripts.map(transcript => [transcript, locale])
  );
}

const CONFIRMATIONS = {
  en: [
    'Done!',
    'Yes, love.',
    "I've put my eye drops in",
    'ive taken them both',
    'I did my exercises',
  ],
  es: ['Listo.', 'Sí, cariño', 'ya me puse las gotas', 'ya tome mi medicina', 'Tomé la pastilla'],
  zh: ['做好了', '是的，谢谢', '血压 已经 量 过 了', '眼藥水點過了', '胰岛素打过了'],
};

const NON_CONFIRMATIONS = {
  negation: { en: ["it's not done", 'I never took it'], es: ['no lo hice'], zh: ['还没做好'] },
  future: { en: ['yes, in a minute', 'it will be done'], es: ['ya lo haré'], zh: ['我要吃了'] },
  question: {
    en: ['Done?', 'have I taken it', 'I took it right'],
    es: ['¿Ya lo hice?'],
    zh: ['做好了吗', '吃了没'],
  },
  'partial completion': {
    en: ['I took one of them', 'almost done'],
    es: ['casi listo'],
    zh: ['快做完了'],
  },
  'another day': { en: ['I did it yesterday'], es: ['lo hice anoche'], zh: ['前天做好了'] },
  'another person': { en: ['he took it'], es: ['ya la tomó'], zh: ['他做好了'] },
  doubt: { en: ['I think I took it'], es: ['creo que sí'], zh: ['好像吃了', '吃了吧'] },
  acknowledgement: { en: ['okay', 'yes please'], es: ['vale', 'ah ya'], zh: ['好', '知道了'] },
  idiom: {
    en: ['Well done!', 'done deal'],
    es: ['¡Bien hecho!', 'de hecho', 'ya está bien'],
    zh: ['有点', '对了'],
  },
  imperative: { en: ['take it'], es: ['Tome la pastilla'], zh: ['把药吃了'] },
  'an empty supply': {
    en: ['my tablets are finished'],
    es: ['ya acabé las pastillas'],
    zh: ['药吃完了'],
  },
  'no words': { en: ['', '...'], es: [' '], zh: ['。'] },
  'a word in another script': { en: ['done нет'], es: ['listo 没有'], zh: ['吃了 no'] },
};

describe('classifyReply', () => {
  it.each(listCases(CONFIRMATIONS))('confirms on "%s"', (transcript, locale) => {
    expect(classifyReply(transcript, locale)).toBe('confirm');
  });

  describe.each(Object.entries(NON_CONFIRMATIONS))('%s', (_category, transcripts) => {
    it.each(listCases(transcripts))('does not confirm on "%s"', (transcript, locale) => {
      expect(classifyReply(transcript, locale)).not.toBe('confirm');
    });
  });

  it.each(
    listCases({
      en: ['Later', "not yet, but I'll do it after lunch", 'give me five minutes'],
      es: ['más tarde', 'ahorita lo hago'],
      zh: ['等一下', '過五分鐘再叫我'],
    })
  )('snoozes on "%s"', (transcript, locale) => {
    expect(classifyReply(transcript, locale)).toBe('snooze');
  });

  it.each(
    listCases({
      en: ['No', 'not yet', "I don't want to"],
      es: ['todavía no', 'no quiero'],
      zh: ['还没', '我不想做'],
    })
  )('declines on "%s"', (transcript, locale) => {
    expect(classifyReply(transcript, locale)).toBe('decline');
  });

  it('does not confirm when truncation would drop a negation', () => {
    expect(classifyReply(`${'done '.repeat(1000)}not`, 'en')).toBe('unknown');
  });

  it.each([
    ['I had my dinner', 'en', 'Eat dinner', 'Evening pills'],
    ['I checked my blood pressure', 'en', 'Blood pressure', 'Blood pressure pill'],
    ['I took my pills', 'en', 'Zestril', 'Go for a walk'],
    ['ya me tomé la tensión', 'es', 'Medir la tensión', 'Pastilla de la tensión'],
    ['我吃过饭了', 'zh', '吃晚饭', '饭后吃药'],
  ])('confirms only the task that "%s" names', (transcript, locale, title, otherTitle) => {
    const localTime = '18:00';
    expect(classifyReply(transcript, locale, { title, localTime })).toBe('confirm');
    expect(classifyReply(transcript, locale, { title: otherTitle, localTime })).toBe('unknown');
  });

  it('confirms a medicine that only the note names', () => {
    const reminder = { title: 'Blood pressure', note: '1 tablet', localTime: '08:00' };
    expect(classifyReply('I took my pill', 'en', reminder)).toBe('confirm');
  });

  it.each([
    ['I took it this morning', 'en'],
    ['me la tomé con el desayuno', 'es'],
    ['早上的药吃过了', 'zh'],
  ])('confirms only the time of day that "%s" names', (transcript, locale) => {
    const title = 'Zestril';
    expect(classifyReply(transcript, locale, { title, localTime: '08:00' })).toBe('confirm');
    expect(classifyReply(transcript, locale, { title, localTime: '20:00' })).toBe('unknown');
  });
});

describe('isCompletionStatement', () => {
  it.each(listCases({ en: ['yes, all done'], es: ['sí, ya lo hice'], zh: ['对，做好了'] }))(
    'accepts the statement "%s"',
    (transcript, locale) => {
      expect(isCompletionStatement(transcript, locale)).toBe(true);
    }
  );

  it.each(listCases({ en: ['yes', 'I have'], es: ['sí', 'claro'], zh: ['是的', '好了'] }))(
    'rejects the bare affirmation "%s"',
    (transcript, locale) => {
      expect(isCompletionStatement(transcript, locale)).toBe(false);
    }
  );
});
