import { defineMessages } from '@kinbell/domain';

export const avatarMessages = defineMessages({
  en: {
    title: 'Your photo',
    hint: 'The tablet shows it when you call.',
    add: 'Add photo',
    change: 'Change photo',
    delete: 'Delete your photo',
    deleteTitle: 'Delete your photo?',
    deleteMessage: 'The tablet will show your initial instead.',
  },
  es: {
    title: 'Tu foto',
    hint: 'La tableta la muestra cuando llamas.',
    add: 'Añadir foto',
    change: 'Cambiar foto',
    delete: 'Eliminar tu foto',
    deleteTitle: '¿Eliminar tu foto?',
    deleteMessage: 'La tableta mostrará tu inicial en su lugar.',
  },
  zh: {
    title: '你的头像',
    hint: '你打电话时会显示在平板上。',
    add: '添加头像',
    change: '更换头像',
    delete: '删除头像',
    deleteTitle: '删除你的头像？',
    deleteMessage: '平板会改为显示你名字的第一个字。',
  },
});
