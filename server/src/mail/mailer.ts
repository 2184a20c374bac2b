import type { Logger } from 'pino';

export interface Mail {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export interface Mailer {
  /** Resolves once the mail server has taken the message. */
  send(mail: Mail): Promise<void>;
}

/** Sends a message and says whether it went. */
export async function trySending(
  { mailer, log }: { mailer: Mailer; log: Logger },
  mail: Mail,
): Promise<boolean> {
  try {
    await mailer.send(mail);
    return true;
  } catch (error) {
    // Only the codes: a mail server's own words usually quote the recipient.
    const { code, responseCode } = error as { code?: string; responseCode?: number };
    log.warn({ reason: code, responseCode }, 'email not sent');
    return false;
  }
}
