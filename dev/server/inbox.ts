import { MailError, type Mail, type Mailer } from '../../server/src/mail/mailer';

/** A mailer that keeps what it is given, newest first, and rejects addresses ending in .invalid. */
export class Inbox implements Mailer {
  readonly mails: Mail[] = [];
  down = false;

  constructor(private readonly onMail?: (mail: Mail) => void) {}

  async send({ attachments = [], ...mail }: Mail): Promise<void> {
    if (this.down) throw new MailError('failed', 'Sending was set to fail');
    if (mail.to.endsWith('.invalid')) throw new MailError('rejected', 'No such domain');
    const attached = attachments.map(({ filename }) => `Attached: ${filename}`);
    this.mails.unshift({ ...mail, text: [mail.text, ...attached].join('\n\n') });
    this.onMail?.(mail);
  }
}
