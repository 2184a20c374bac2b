import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { tmpdir } from 'node:os';
import { resolve } from 'node:path';
import { createInterface } from 'node:readline';

import { afterAll } from 'vitest';

import { startSmtp } from './smtp';
import { townOn } from './town';
import { createScratchDatabase, runSql } from '../../dev/server/database';

// Run elsewhere, so that no `.env` of the developer's is read.
const optionsWith = (settings) => ({ cwd: tmpdir(), env: { TZ: process.env.TZ, ...settings } });

/** Runs a built entry, `main` or `admin`, to its end. */
export function runBuilt(entry, settings, ...args) {
  const script = resolve(`server/dist/${entry}.js`);
  return spawnSync(process.execPath, [script, ...args], {
    ...optionsWith(settings),
    encoding: 'utf8',
    timeout: 30_000,
  });
}

async function startServer(settings) {
  const child = spawn(process.execPath, [resolve('server/dist/main.js')], optionsWith(settings));
  const exited = once(child, 'close');
  const log = [];
  const [output] = [child.stdout, child.stderr].map((input) =>
    createInterface({ input }).on('line', (line) => log.push(line)),
  );
  await Promise.race([once(output, 'line'), exited]);
  if (child.exitCode !== null) throw new Error(log.join('\n'));
  return {
    url: `http://127.0.0.1:${JSON.parse(log[0]).address.port}`,
    log,
    /** Resolves to the exit code. */
    async stop(signal = 'SIGKILL') {
      child.kill(signal);
      return (await exited)[0];
    },
  };
}

/** An empty database and a mail server for one test file, on which built servers can be started. */
export async function startSite() {
  const [database, smtp] = await Promise.all([createScratchDatabase(), startSmtp()]);
  const servers = [];
  const settings = {
    DATABASE_URL: database.url,
    SMTP_URL: smtp.url,
    MAIL_FROM: 'Ospiva <hello@ospiva.example>',
    PUBLIC_URL: 'https://ospiva.example',
    PORT: '0',
    TRUST_PROXY: '1',
  };

  afterAll(async () => {
    await Promise.all(servers.map((server) => server.stop()));
    smtp.stop();
    await database.drop();
  });

  return {
    settings,
    sql: (text, values?) => runSql(database.url, text, values),
    async startServer(changes = {}) {
      const server = await startServer({ ...settings, ...changes });
      servers.push(server);
      return {
        ...server,
        town: townOn({ url: server.url, now: () => new Date(), mailTo: smtp.mailTo }),
      };
    },
  };
}
