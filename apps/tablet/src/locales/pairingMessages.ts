import { defineMessages } from '@kinbell/domain';

export const pairingMessages = defineMessages({
  en: {
    title: 'Welcome to Kinbell',
    instruction:
      "On a family member's phone, open Kinbell Family, choose “Add tablet” and enter this code.",
    renewal: 'The code changes every 15 minutes.',
    offlineTitle: "Can't get a code",
    offlineHint: 'Connect this tablet to Wi-Fi. The code will appear by itself.',
    language: 'Language',
  },
  es: {
    title: 'Hola, soy Kinbell',
    instruction:
      'En el teléfono de un familiar, abra Kinbell Family, elija «Añadir tableta» y escriba este código.',
    renewal: 'El código cambia cada 15 minutos.',
    offlineTitle: 'No se puede obtener un código',
    offlineHint: 'Conecte esta tableta al wifi. El código aparecerá solo.',
    language: 'Idioma',
  },
  zh: {
    title: '欢迎使用 Kinbell',
    instruction: '请在家人的手机上打开 Kinbell Family，选择“添加平板”，再输入这个配对码。',
    renewal: '配对码每15分钟更换一次。',
    offlineTitle: '获取不到配对码',
    offlineHint: '请给平板连上无线网络，配对码会自动出现。',
    language: '语言',
  },
});
