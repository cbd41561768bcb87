import { defineMessages } from '@kinbell/domain';

export const photoMessages = defineMessages({
  en: {
    photos: 'Photos',
    familyPhoto: 'Family photo',
    fromSender: 'From {{name}}',
    empty: 'No photos yet. Family can send them from their phones.',
    downloading: 'Your photos are on their way.',
    tapHint: 'Tap anywhere to go back.',
  },
  es: {
    photos: 'Fotos',
    familyPhoto: 'Foto de la familia',
    fromSender: 'De {{name}}',
    empty: 'Aún no hay fotos. Su familia puede enviarlas desde sus teléfonos.',
    downloading: 'Sus fotos están en camino.',
    tapHint: 'Toque la pantalla para volver.',
  },
  zh: {
    photos: '照片',
    familyPhoto: '家人的照片',
    fromSender: '来自{{name}}',
    empty: '还没有照片。家人可以用手机发给您。',
    downloading: '正在接收您的照片。',
    tapHint: '点一下屏幕即可返回。',
  },
});
