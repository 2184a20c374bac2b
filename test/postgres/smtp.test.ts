import { expect, onTestFinished, test } from 'vitest';

import { smtpMailer, tlsFor } from '../../server/src/mail/smtp';
import { startSmtp } from '../support/smtp';

const MAIL = {
  to: 'shop@example.com',
  subject: 'Caffè\r\nBcc: other@example.com',
  text: 'È qui',
  html: '<p>È qui</p>',
};

async function sendThrough(hooks?) {
  const smtp = await startSmtp(hooks);
  onTestFinished(smtp.stop);
  await smtpMailer(smtp.url, 'Ospiva <hello@ospiva.example>').send(MAIL);
  return smtp.mails;
}

test('a server that accepts gets text and HTML, and no header smuggled in a subject', async () => {
  const [mail] = await sendThrough();
  expect(mail).toMatchObject({
    from: { value: [{ name: 'Ospiva', address: 'hello@ospiva.example' }] },
    subject: expect.stringMatching(/^Caffè +Bcc/),
    text: 'È qui',
    html: '<p>È qui</p>',
  });
  expect(mail.bcc).toBeUndefined();
});

test('a server that refuses fails the sending', async () => {
  const onRcptTo = (_address, _session, done) => done(new Error('No such mailbox'));
  await expect(sendThrough({ onRcptTo })).rejects.toMatchObject({ outcome: 'rejected' });
});

test('a server that hangs meets the deadline', async () => {
  await expect(sendThrough({ onConnect: () => undefined })).rejects.toThrow('Timed out after 8 s');
});

test('so does one that is only slow at every step', async () => {
  const dawdle = (...args) => setTimeout(args.at(-1), 3500);
  const hooks = { onConnect: dawdle, onMailFrom: dawdle, onRcptTo: dawdle };
  await expect(sendThrough(hooks)).rejects.toThrow('Timed out after 8 s');
});

test('TLS is required of every host but loopback', () => {
  const hosts = ['localhost', '127.0.0.1', '[::1]', 'mail.example.com', '127.0.0.1.example.com'];
  expect(hosts.filter((host) => tlsFor(`smtp://${host}:25`).requireTLS)).toEqual(hosts.slice(3));
});
