import { readFileSync } from 'node:fs';

import { expect, onTestFinished, test } from 'vitest';

import { runApp } from '../support/app';
import { startSite } from '../support/processes';

const site = await startSite();

test('a host from release 1.0.0 has a welcome page', async () => {
  const dump = readFileSync('test/postgres/fixtures/release-1.0.0.sql');
  const app = await runApp('postgres', { dump });
  onTestFinished(app.stop);
  const hosts = await app.knex('businesses').where({ type: 'accommodation', active: true });
  expect(hosts).not.toEqual([]);
  for (const { welcome_token: token, name } of hosts) {
    expect(await app.anyone.read(`/welcome/${token}`)).toContain(name.replaceAll('&', '&amp;'));
  }
});

test('the address stays out of the log', async () => {
  const server = await site.startServer();
  const { pathname } = new URL((await (await server.town.host()).read('/welcome-page')).url);
  for (const tail of ['/%E0', '%E0', '', '/print'])
    await (await fetch(server.url + pathname + tail)).text();
  await expect.poll(() => server.log.join()).toContain('/welcome/:token/print');
  expect(server.log.join()).not.toContain(pathname.split('/').at(-1));
});
