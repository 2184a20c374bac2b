import { describe, test as base } from 'vitest';

import { sendMail } from '../../server/src/mail/mailer';
import { smtpMailer, tlsFor } from '../../server/src/mail/smtp';
import { startSmtp } from '../support/smtp';

const MAIL = { to: 'shop@example.com', subject: 'Caffè', text: 'È qui', html: '<p>È qui</p>' };

/** `connect(hooks)` gives a mailer on a mail server of its own, and what each has recorded. */
const test = base.extend({
  connect: ({ onTestFinished }, provide) =>
    provide(async (hooks) => {
      const smtp = await startSmtp(hooks);
      const mailer = smtpMailer(smtp.url, 'Ospiva <hello@ospiva.example>');
      onTestFinished(() => void [mailer.close(), smtp.stop()]);
      const reasons = [];
      const log = { warn: ({ reason }) => reasons.push(reason) };
      const send = (changes?) => sendMail({ mailer, log }, { ...MAIL, ...changes });
      return { send, reasons, mails: smtp.mails };
    }),
});

test('a message arrives whole, with no header smuggled in its subject', async ({
  connect,
  expect,
}) => {
  const { send, mails } = await connect();
  const outcome = await send({
    to: 'b&b.roma@example.it',
    subject: 'Caffè\r\nBcc: other@example.com',
    attachments: [{ filename: 'vouchers.csv', content: 'Caffè,1.00\r\n' }],
  });

  expect(outcome).toBe('sent');
  expect(mails).toMatchObject([
    {
      from: { value: [{ name: 'Ospiva', address: 'hello@ospiva.example' }] },
      to: { text: 'b&b.roma@example.it' },
      subject: expect.stringMatching(/^Caffè +Bcc/),
      text: 'È qui',
      html: '<p>È qui</p>',
      attachments: [{ filename: 'vouchers.csv', contentType: 'text/csv' }],
    },
  ]);
  expect(String(mails[0].attachments[0].content)).toBe('Caffè,1.00\r\n');
  expect(mails[0].bcc).toBeUndefined();
});

test.for([
  ['onRcptTo', 550, '5.1.1 No such mailbox', 'rejected'],
  ['onRcptTo', 553, 'Bad address', 'rejected'],
  ['onRcptTo', 550, '5.7.1 Relaying denied', 'failed'],
  ['onRcptTo', 450, '4.2.0 Greylisted', 'failed'],
  ['onMailFrom', 550, 'Unknown sender', 'failed'],
])(
  '%s answering %i %s is %s',
  async ([hook, responseCode, words, outcome], { connect, expect }) => {
    const { send, reasons } = await connect({
      [hook]: ({ address }, _session, done) =>
        done(Object.assign(new Error(`${words}: ${address}`), { responseCode })),
    });
    expect(await send()).toBe(outcome);
    expect(reasons).toEqual([expect.stringMatching(`^[^@]*${responseCode}$`)]);
  },
);

test('a code does not wait behind other mail', async ({ connect, expect }) => {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  const { send, mails } = await connect({
    onRcptTo: ({ address }, _session, done) => (address === MAIL.to ? released.then(done) : done()),
  });
  const invitations = Array.from({ length: 10 }, () => send());

  expect(await send({ to: 'guest@example.com', urgent: true })).toBe('sent');
  expect(mails).toHaveLength(1);
  release();
  expect(await Promise.all(invitations)).toEqual(Array(10).fill('sent'));
});

describe.concurrent('a slow server', () => {
  test('that never greets is named as the cause', async ({ connect, expect }) => {
    const { send, reasons } = await connect({ onConnect: () => undefined });
    expect(await send()).toBe('failed');
    expect(reasons).toEqual(['ETIMEDOUT: Greeting never received']);
  });

  test('that dawdles at every step meets the deadline', async ({ connect, expect }) => {
    const dawdle = (...args) => setTimeout(args.at(-1), 3500);
    const { send, reasons } = await connect({
      onConnect: dawdle,
      onMailFrom: dawdle,
      onRcptTo: dawdle,
    });
    expect(await send()).toBe('failed');
    expect(reasons).toEqual(['Timed out after 8 s']);
  });

  test('that recovers gets nothing that was reported as unsent', async ({ connect, expect }) => {
    let recover;
    const recovered = new Promise((resolve) => (recover = resolve));
    const { send, mails } = await connect({
      onRcptTo: (_to, _session, done) => recovered.then(done),
    });
    const sendings = Array.from({ length: 10 }, (_, index) => send({ urgent: index % 2 === 0 }));
    expect(await Promise.all(sendings)).toEqual(Array(10).fill('failed'));

    recover();
    expect(await send({ subject: 'Later' })).toBe('sent');
    expect(mails.map(({ subject }) => subject)).toEqual(['Later']);
  });
});

test('TLS is required of every host but loopback', ({ expect }) => {
  const hosts = ['localhost', '127.0.0.1', '[::1]', 'mail.example.com', '127.0.0.1.example.com'];
  expect(hosts.filter((host) => tlsFor(`smtp://${host}:25`).requireTLS)).toEqual(hosts.slice(3));
});
