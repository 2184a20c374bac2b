import { createTransport } from 'nodemailer';
import pLimit from 'p-limit';

import { MailError, type Mail, type Mailer } from './mailer';

/** Small providers allow no more. */
const CONNECTIONS = 3;
/** For the wait and the whole exchange. nodemailer's time-outs start again at every step. */
const DEADLINE_SECONDS = 8;
const LOOPBACK = /^(?:localhost|127(?:\.\d+){3}|\[::1\])$/i;
/** A bad mailbox or domain (RFC 5321), unless the status blames our sender or a policy (RFC 3463). */
const BAD_RECIPIENT = /^5(?:01|5[0136])\b(?!.5\.(?:7\.|1\.[78]))/;

interface SmtpError extends Error {
  code?: string;
  command?: string;
  response?: string;
  responseCode?: number;
}

function toMailError({ code, command, message, response, responseCode }: SmtpError): MailError {
  if (code === 'EABORT') return new MailError('failed', `Timed out after ${DEADLINE_SECONDS} s`);
  if (!response) return new MailError('failed', `${code}: ${message.replace(/\S*@\S*/g, '…')}`);
  // Only the codes: a mail server's own words usually quote the recipient.
  const outcome = command === 'RCPT TO' && BAD_RECIPIENT.test(response) ? 'rejected' : 'failed';
  return new MailError(outcome, `${code}: ${command} was answered with ${responseCode}`);
}

export function tlsFor(url: string): { ignoreTLS: boolean; requireTLS: boolean } {
  const local = LOOPBACK.test(new URL(url).hostname);
  return { ignoreTLS: local, requireTLS: !local };
}

/** A pool of connections to a mail server. The process cannot end until it is closed. */
export function smtpMailer(url: string, from: string): Mailer & { close(): void } {
  const pool = createTransport({
    url,
    pool: true,
    maxConnections: CONNECTIONS,
    // Within the deadline, so that the log names the step at which a server fell silent.
    connectionTimeout: 7000,
    greetingTimeout: 7000,
    // Before a firewall can forget the connection, which would leave the next message hanging.
    idleTimeout: 20_000,
    // Drops what is still unwritten, so a message reported as unsent does not go out later.
    socketCloseTimeout: 0,
    ...tlsFor(url),
  });
  const leavingOneFree = pLimit(CONNECTIONS - 1);

  async function send({ to, urgent, ...content }: Mail): Promise<void> {
    const signal = AbortSignal.timeout(DEADLINE_SECONDS * 1000);
    // As a plain string, an address with a comma in it would be read as two.
    const message = { ...content, from, to: { name: '', address: to }, signal };
    try {
      await (urgent ? pool.sendMail(message) : leavingOneFree(() => pool.sendMail(message)));
    } catch (error) {
      throw toMailError(error as SmtpError);
    }
  }

  return { send, close: () => pool.close() };
}
