import type { Locale } from '../i18n/locale';

const PATTERNS = {
  emergency: /^help\W*$|i fell|too many|socorro|me caí|救命|摔倒/i,
  checkConfirmation: /did i take|me tomé .*\?|我吃药了吗/i,
  dosing: /(can|should) i take|puedo tomar|吃几片/i,
  addTodo: /^add |^añade |添加/i,
  listTodos: /list|清单/i,
  listReminders: /reminder|recordatorio|提醒/i,
  requestCall: /call|llama|打电话/i,
  getWeather: /weather|tiempo|天气/i,
  getTime: /time|hora|几点/i,
  getDate: /date|what day|qué día|几号/i,
  skipTrack: /next song|siguiente|下一首/i,
  changeVolume: /volume|音量/i,
  help: /what can you do|qué puedes hacer|你能做什么/i,
  thanks: /thank|gracias|谢谢/i,
  goodbye: /bye|adiós|再见/i,
  greeting: /hello|hola|你好/i,
};

export type Intent = keyof typeof PATTERNS | 'chat';

export function classifyIntent(transcript: string, _locale: Locale): Intent {
  const intents = Object.keys(PATTERNS) as (keyof typeof PATTERNS)[];
  return intents.find(intent => PATTERNS[intent].test(transcript)) ?? 'chat';
}
