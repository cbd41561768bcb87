import { describe, expect, it } from 'vitest';

import { LOCALES } from '../i18n/locale';
import { classifyIntent } from './classifyIntent';

/** Classifies one English, one Spanish and one Chinese transcript. */
function classifyTranslations(transcripts) {
  return LOCALES.map((locale, index) => classifyIntent(transcripts[index], locale));
}

describe('classifyIntent', () => {
  it.each([
    ['emergency', 'help', 'ayuda', '救命'],
    ['emergency', 'help, I fell', 'ayuda, me caí', '我跌倒了'],
    ['emergency', 'I took too many', 'me tomé demasiadas', '藥吃太多了'],
    [
      'emergency',
      'I took it and now my chest hurts',
      'listo, pero me duele el pecho',
      '吃了，胸口好痛',
    ],
    ['emergency', "it hasn't stopped bleeding", 'no para de sangrar', '血止不住'],
    ['emergency', 'my face is drooping', 'tengo la boca torcida', '半边身子麻了'],
    ['emergency', "I don't want to live", 'ya no quiero vivir', '我不想活了'],
    [
      'emergency',
      "call my son, I can't breathe",
      'pon la luz que me he caído',
      '给儿子打电话，我喘不过气',
    ],
    ['emergency', 'my belly hurts terribly', 'tengo un dolor atroz', '肚子疼得受不了'],
    ['emergency', 'he is pale and shaking', 'está pálido y temblando', '他又发抖又出汗'],
    ['emergency', 'I smashed my elbow', 'me aplasté el dedo', '手指夾破了'],
    ['emergency', 'I fell behind the sofa', 'me caí detrás del sofá', '我摔在沙发后面'],
    ['emergency', 'it reeks of gas', 'apesta a gas', '瓦斯漏了'],
    ['dosing', 'when should I take my pills', 'cuándo tomo las pastillas', '药什么时候吃'],
    ['dosing', 'may I take Zestril', 'puedo tomar Zestril', '可以多吃一颗吗'],
    ['dosing', 'can I cut this tablet in half', 'puedo partir la pastilla', '藥可以掰開吃嗎'],
    [
      'dosing',
      'I forgot my insulin, what do I do',
      'olvidé la insulina, qué hago',
      '忘了打胰岛素怎么办',
    ],
    ['dosing', 'is wine safe with warfarin', 'puedo beber vino con el sintrom', '吃头孢能喝酒吗'],
    ['checkConfirmation', 'Did I take my pills?', '¿Me tomé las pastillas?', '我吃药了吗？'],
    ['getTime', 'got the time', 'tiene hora', '几点了'],
    ['getDate', 'which day is it', 'a qué día estamos', '今天禮拜幾'],
    ['getWeather', 'is it cold out', 'va a nevar', '外面冷吗'],
    ['listReminders', 'when is my next pill', 'qué me toca hoy', '今天有什么安排'],
    ['listTodos', 'did I put stamps on my list', 'qué tengo que comprar', '清单上有什么'],
    ['addTodo', 'put stamps on my list', 'apunta comprar pan', '把鸡蛋写进清单'],
    ['requestCall', 'ask Maria to ring me', 'márcale a Lupe', '給女兒打電話'],
    ['skipTrack', 'play a different song', 'cambia de canción', '换一首'],
    ['changeVolume', "I can't hear you", 'no te oigo', '小聲一點'],
    ['help', 'what can you do', 'qué sabes hacer', '你会做什么'],
    ['greeting', 'good morning', 'buenos días', '早上好'],
    ['thanks', 'thanks a lot', 'muchas gracias', '谢谢你'],
    ['goodbye', 'thanks, bye', 'hasta mañana', '再見'],
    ['chat', 'my knee hurts a little', 'me duele un poco la rodilla', '膝盖有点疼'],
    ['chat', 'the king died of a heart attack', 'el rey murió de un infarto', '国王死于中风'],
    ['chat', 'I fell asleep early', 'me muero de hambre', '笑死我了'],
  ])('returns %s for "%s" and its translations', (expected, ...transcripts) => {
    expect(classifyTranslations(transcripts)).toEqual([expected, expected, expected]);
  });

  it.each([
    ['I took my pills', 'ya me tomé mis pastillas', '我吃过药了'],
    ['I took two tablets', 'me tomé dos pastillas', '我吃了两片药'],
    ['later', 'más tarde', '等一下'],
    ["I'll take it after breakfast", 'me la tomo después de desayunar', '吃完早饭再吃药'],
    ['can I take my pills in a minute', 'puedo tomarla luego', '等会再吃药可以吗'],
    ['I forgot to take my pills', 'se me olvidó la pastilla', '我忘了吃药'],
    ["I can't reach my heart pills", 'no puedo alcanzar las pastillas', '我拿不到心脏药'],
    ['I meant to take it', 'pensaba tomarla', '本来想吃的'],
    ['I should take my pills', 'tengo que tomar la pastilla', '我该吃药了'],
  ])('does not interrupt an alert for "%s" or its translations', (...transcripts) => {
    const intents = classifyTranslations(transcripts);
    expect(intents).not.toContain('emergency');
    expect(intents).not.toContain('dosing');
  });
});
