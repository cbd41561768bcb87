import { defineMessages } from '@kinbell/domain';

export const timePickerMessages = defineMessages({
  en: { title: 'Choose a time', confirm: 'Done' },
  es: { title: 'Elige una hora', confirm: 'Listo' },
  zh: { title: '选择时间', confirm: '完成' },
});
