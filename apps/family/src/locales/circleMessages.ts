import { defineMessages } from '@kinbell/domain';

export const circleMessages = defineMessages({
  en: {
    listTitle: 'Your circles',
    emptyTitle: 'No tablet yet',
    emptyHint:
      "Open Kinbell on your relative's tablet, then add it here with the code it shows. If someone else set it up, join with their invitation.",
    addTablet: 'Add tablet',
    pairingInstruction: 'Open Kinbell on the tablet. It shows a 6-digit code.',
    pairingCode: 'Code on the tablet',
    pairingCodeInvalid: 'Enter the 6 digits shown on the tablet.',
    seniorName: 'Who is the tablet for?',
    seniorNameHint: 'The tablet greets them by this name.',
    seniorNameInvalid: 'Enter a name of up to 60 characters.',
    connect: 'Connect',
    replaceTablet: 'Replace the tablet',
    connectTablet: 'Connect a tablet',
    replacementInstruction:
      "Open Kinbell on the new tablet and enter the code it shows. {{name}}'s reminders and history stay.",
    replacementWarning:
      "The old tablet will be unpaired. Confirmations it hasn't sent yet will be lost.",
    pairedTitle: 'The new tablet is connected',
    pairedHint: 'If it shows “Finish setup”, tap that so reminders can ring.',
    switchOffTitle: 'Switch the old tablet off',
    switchOffReason:
      'While it has no internet it keeps ringing, so it could ask for the same dose twice.',
  },
  es: {
    listTitle: 'Tus círculos',
    emptyTitle: 'Aún no hay ninguna tableta',
    emptyHint:
      'Abre Kinbell en la tableta de tu familiar y añádela aquí con el código que muestra. Si la preparó otra persona, únete con su invitación.',
    addTablet: 'Añadir tableta',
    pairingInstruction: 'Abre Kinbell en la tableta. Verás un código de 6 cifras.',
    pairingCode: 'Código de la tableta',
    pairingCodeInvalid: 'Escribe las 6 cifras que muestra la tableta.',
    seniorName: '¿Para quién es la tableta?',
    seniorNameHint: 'La tableta le saludará con este nombre.',
    seniorNameInvalid: 'Escribe un nombre de hasta 60 caracteres.',
    connect: 'Vincular',
    replaceTablet: 'Cambiar la tableta',
    connectTablet: 'Vincular una tableta',
    replacementInstruction:
      'Abre Kinbell en la tableta nueva y escribe el código que muestra. Los recordatorios y el historial de {{name}} se conservan.',
    replacementWarning:
      'La tableta anterior se desvinculará. Se perderán las confirmaciones que aún no haya enviado.',
    pairedTitle: 'La tableta nueva está vinculada',
    pairedHint: 'Si muestra «Configurar», tócalo para que suenen los recordatorios.',
    switchOffTitle: 'Apaga la tableta anterior',
    switchOffReason:
      'Mientras no tenga internet seguirá sonando y podría pedir dos veces la misma dosis.',
  },
  zh: {
    listTitle: '我的关爱圈',
    emptyTitle: '还没有平板',
    emptyHint:
      '在长辈的平板上打开 Kinbell，再用它显示的配对码在这里添加。如果别人已经设置好，请用对方的邀请码加入。',
    addTablet: '添加平板',
    pairingInstruction: '在平板上打开 Kinbell，它会显示6位配对码。',
    pairingCode: '平板上的配对码',
    pairingCodeInvalid: '请输入平板上显示的6位数字。',
    seniorName: '这台平板给谁用？',
    seniorNameHint: '平板会用这个称呼打招呼。',
    seniorNameInvalid: '请输入称呼，最多60个字。',
    connect: '配对',
    replaceTablet: '更换平板',
    connectTablet: '连接平板',
    replacementInstruction:
      '在新平板上打开 Kinbell，输入它显示的配对码。{{name}}的提醒和记录都会保留。',
    replacementWarning: '旧平板会解除配对，尚未发送的确认会丢失。',
    pairedTitle: '新平板已连接',
    pairedHint: '如果平板上显示“完成设置”，请点一下，提醒才能正常响起。',
    switchOffTitle: '请关闭旧平板',
    switchOffReason: '旧平板没有联网时仍会响起提醒，可能导致重复服药。',
  },
});
