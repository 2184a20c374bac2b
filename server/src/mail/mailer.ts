import type { Logger } from 'pino';

export interface Mail {
  to: string;
  subject: string;
  text: string;
  html: string;
  /** Text files. The type of each follows from its name. */
  attachments?: { filename: string; content: string }[];
  /** Someone is waiting for it, as for a code, so it goes ahead of other mail. */
  urgent?: boolean;
}

export interface Mailer {
  /** Resolves once the mail server has taken the message. */
  send(mail: Mail): Promise<void>;
}

/** `rejected` means that the mail server refused the address itself, so a retry will not help. */
export type MailOutcome = 'sent' | 'rejected' | 'failed';

/** Why a message did not go. It is logged, so it never quotes an address. */
export class MailError extends Error {
  constructor(
    readonly outcome: Exclude<MailOutcome, 'sent'>,
    reason: string,
  ) {
    super(reason);
  }
}

/** Sends a message and says how that ended. It never throws. */
export async function sendMail(
  { mailer, log }: { mailer: Mailer; log: Logger },
  mail: Mail,
): Promise<MailOutcome> {
  try {
    await mailer.send(mail);
    return 'sent';
  } catch (error) {
    log.warn({ reason: (error as Error).message }, 'email not sent');
    return error instanceof MailError ? error.outcome : 'failed';
  }
}
