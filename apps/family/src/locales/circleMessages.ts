import { defineMessages } from '@kinbell/domain';

export const circleMessages = defineMessages({
  en: {
    listTitle: 'Your circles',
    emptyTitle: 'No tablet yet',
    emptyHint: "Open Kinbell on your relative's tablet, then add it here with the code it shows.",
    addTablet: 'Add tablet',
    pairingInstruction: 'Open Kinbell on the tablet. It shows a 6-digit code.',
    pairingCode: 'Code on the tablet',
    pairingCodeInvalid: 'Enter the 6 digits shown on the tablet.',
    seniorName: 'Who is the tablet for?',
    seniorNameHint: 'The tablet greets them by this name.',
    seniorNameInvalid: 'Enter a name of up to 60 characters.',
    connect: 'Connect',
  },
  es: {
    listTitle: 'Tus círculos',
    emptyTitle: 'Aún no hay ninguna tableta',
    emptyHint:
      'Abre Kinbell en la tableta de tu familiar y añádela aquí con el código que muestra.',
    addTablet: 'Añadir tableta',
    pairingInstruction: 'Abre Kinbell en la tableta. Verás un código de 6 cifras.',
    pairingCode: 'Código de la tableta',
    pairingCodeInvalid: 'Escribe las 6 cifras que muestra la tableta.',
    seniorName: '¿Para quién es la tableta?',
    seniorNameHint: 'La tableta le saludará con este nombre.',
    seniorNameInvalid: 'Escribe un nombre de hasta 60 caracteres.',
    connect: 'Vincular',
  },
  zh: {
    listTitle: '我的关爱圈',
    emptyTitle: '还没有平板',
    emptyHint: '在长辈的平板上打开 Kinbell，再用它显示的配对码在这里添加。',
    addTablet: '添加平板',
    pairingInstruction: '在平板上打开 Kinbell，它会显示6位配对码。',
    pairingCode: '平板上的配对码',
    pairingCodeInvalid: '请输入平板上显示的6位数字。',
    seniorName: '这台平板给谁用？',
    seniorNameHint: '平板会用这个称呼打招呼。',
    seniorNameInvalid: '请输入称呼，最多60个字。',
    connect: '配对',
  },
});
