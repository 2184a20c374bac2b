import { expect, onTestFinished, test } from 'vitest';

import { client, outcome } from '../support/client';
import { startSite } from '../support/processes';
import { startSmtp } from '../support/smtp';
import { createCertificate } from '../support/smtp-certificate';

const [USER, PASSWORD] = ['hello@ospiva.example', 'se/cr#et?100%'];
const { key, cert, file } = createCertificate();
const site = await startSite();

const askForCode = ({ url, town }) =>
  outcome(client(url).post('/auth/code', { email: town.newEmail() }));

/** Asks a built server for one code, through a mail server that demands TLS and a password. */
async function askThrough(
  protocol,
  { password = PASSWORD, trusted = true, disabledCommands = [] },
) {
  const logins = [];
  const smtp = await startSmtp({
    key,
    cert,
    disabledCommands,
    secure: protocol === 'smtps',
    authOptional: false,
    onAuth(login, { secure }, done) {
      logins.push({ secure });
      const isRight = login.username === USER && login.password === PASSWORD;
      done(isRight ? null : new Error(`Wrong password for ${USER}`), { user: USER });
    },
  });
  onTestFinished(smtp.stop);
  const login = `${USER}:${encodeURIComponent(password)}`;
  const server = await site.startServer({
    // The option asks of loopback what is asked of every other host.
    SMTP_URL: `${protocol}://${login}@${new URL(smtp.url).host}?requireTLS=true`,
    NODE_EXTRA_CA_CERTS: trusted ? file : undefined,
  });
  const reply = await askForCode(server);
  expect(await server.stop('SIGTERM')).toBe(0);
  return { reply, logins, mails: smtp.mails, log: server.log.join('\n') };
}

test.each(['smtp', 'smtps'])('%s:// signs in over TLS and sends the code', async (protocol) => {
  expect(await askThrough(protocol, {})).toMatchObject({
    reply: '204',
    logins: [{ secure: true }],
    mails: [{ subject: expect.stringMatching(/\d{6}/) }],
  });
});

test.each([
  ['smtp', { trusted: false }, /self-signed certificate/, 0],
  ['smtps', { trusted: false }, /self-signed certificate/, 0],
  ['smtp', { disabledCommands: ['STARTTLS'] }, /ETLS: STARTTLS/, 0],
  ['smtps', { password: 'wrong' }, /EAUTH.*535/, 1],
])(
  '%s:// with %j sends nothing, and logs the cause alone',
  async (protocol, fault, cause, tries) => {
    const { reply, logins, mails, log } = await askThrough(protocol, fault);
    expect(reply).toMatch(/^503/);
    expect([logins.length, mails.length]).toEqual([tries, 0]);
    expect(log).toMatch(cause);
    expect(log).not.toMatch(/@example\.com|@ospiva\.example|cr#et/);
  },
);

test('30 guests asking together get their codes through 3 slow connections', async () => {
  const smtp = await startSmtp({
    maxClients: 3,
    onRcptTo: (_address, _session, done) => setTimeout(done, 500),
  });
  onTestFinished(smtp.stop);
  const server = await site.startServer({ SMTP_URL: smtp.url });

  const replies = await Promise.all(Array.from({ length: 30 }, () => askForCode(server)));
  expect(replies).toEqual(Array(30).fill('204'));
  expect(smtp.mails).toHaveLength(30);
});

test('SIGTERM closes connections that would otherwise stay open', async () => {
  const server = await site.startServer({ SMTP_URL: `${site.settings.SMTP_URL}?idleTimeout=-1` });
  expect(await askForCode(server)).toBe('204');
  expect(await server.stop('SIGTERM')).toBe(0);
});
