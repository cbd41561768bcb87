import { defineMessages } from '@kinbell/domain';

// Anyone can have these sent to any address, so they contain no text that a user wrote.
export const emailCodeMessages = defineMessages({
  en: {
    verificationSubject: 'Confirm your email for Kinbell',
    verificationText:
      "Enter this code in Kinbell Family to confirm your email:\n\n{{code}}\n\nIt works for one day. If you didn't create an account, ignore this email.",
    passwordResetSubject: 'Reset your Kinbell password',
    passwordResetText:
      "Enter this code in Kinbell Family to choose a new password:\n\n{{code}}\n\nIt works for one hour. Don't share it. If you didn't ask for it, ignore this email and your password stays the same.",
  },
  es: {
    verificationSubject: 'Confirma tu correo en Kinbell',
    verificationText:
      'Escribe este código en Kinbell Family para confirmar tu correo:\n\n{{code}}\n\nSirve durante un día. Si no creaste una cuenta, ignora este mensaje.',
    passwordResetSubject: 'Restablece tu contraseña de Kinbell',
    passwordResetText:
      'Escribe este código en Kinbell Family para elegir una contraseña nueva:\n\n{{code}}\n\nSirve durante una hora. No lo compartas. Si no lo pediste, ignora este mensaje y tu contraseña no cambiará.',
  },
  zh: {
    verificationSubject: '验证你的 Kinbell 邮箱',
    verificationText:
      '请在 Kinbell Family 中输入以下验证码来验证邮箱：\n\n{{code}}\n\n验证码一天内有效。如果你没有注册账号，请忽略这封邮件。',
    passwordResetSubject: '重置你的 Kinbell 密码',
    passwordResetText:
      '请在 Kinbell Family 中输入以下验证码来设置新密码：\n\n{{code}}\n\n验证码一小时内有效，请勿告诉他人。如果不是你本人操作，请忽略这封邮件，密码不会改变。',
  },
});
