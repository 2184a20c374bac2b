import type { Mail, Mailer } from '../../server/src/mail/mailer';

/** A mailer that keeps what it is given, newest first. */
export class Inbox implements Mailer {
  readonly mails: Mail[] = [];
  down = false;

  constructor(private readonly onMail?: (mail: Mail) => void) {}

  async send(mail: Mail): Promise<void> {
    if (this.down) throw new Error('Sending was set to fail');
    this.mails.unshift(mail);
    this.onMail?.(mail);
  }
}
