import { Socket } from 'node:net';

import { createTransport } from 'nodemailer';
import pTimeout from 'p-timeout';

import type { Mailer } from './mailer';

/** For the whole exchange. nodemailer's time-outs start again at every step. */
const DEADLINE_MS = 8000;
const LOOPBACK = /^(?:localhost|127(?:\.\d+){3}|\[::1\])$/i;

export function tlsFor(url: string): { ignoreTLS: boolean; requireTLS: boolean } {
  const local = LOOPBACK.test(new URL(url).hostname);
  return { ignoreTLS: local, requireTLS: !local };
}

export function smtpMailer(url: string, from: string): Mailer {
  const tls = tlsFor(url);
  return {
    async send(mail) {
      const socket = new Socket();
      const sending = createTransport({ url, socket, ...tls }).sendMail({ ...mail, from });
      // Closing the socket keeps a message that was reported as unsent from going out later.
      await pTimeout(sending, DEADLINE_MS).finally(() => socket.destroy());
    },
  };
}
