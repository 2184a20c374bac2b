import { once } from 'node:events';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** A real SMTP server on loopback. `hooks` are smtp-server's, to make it refuse or dawdle. */
export async function startSmtp(hooks = {}) {
  const mails = [];
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onData: (stream, _session, done) =>
      simpleParser(stream).then((mail) => {
        mails.push(mail);
        done();
      }, done),
    ...hooks,
  }).on('error', () => undefined);
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `smtp://127.0.0.1:${smtp.server.address().port}`,
    mails,
    mailTo: (email) => mails.filter((mail) => mail.to.text === email),
    stop: () => smtp.close(),
  };
}
