import type { Mailer, MailMessage } from '../../apps/server/src/mail/mailer';

export class FakeMailer implements Mailer {
  readonly messages: MailMessage[] = [];

  async send(message: MailMessage): Promise<void> {
    this.messages.push(message);
  }
}
