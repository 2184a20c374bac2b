import { readFileSync } from 'node:fs';

import { expect, onTestFinished, test } from 'vitest';

import { runApp } from '../support/app';
import { ok } from '../support/client';

async function start(options?) {
  const app = await runApp('postgres', options);
  onTestFinished(app.stop);
  return app;
}

test('only a change of name or address removes the verified mark', async () => {
  const { knex, town } = await start();
  const shop = await town.merchant({ name: 'Da Mario' });
  for (const [changes, verified] of [
    [{ name: ' Da  Mario ', discountPercent: 20, website: 'example.it' }, true],
    [{ name: 'Da Maria' }, false],
    [{ address: 'Via Roma 2' }, false],
    [{ city: 'Todi' }, false],
  ]) {
    await knex('businesses').update({ verified: true });
    expect(await ok(shop.patch(`/businesses/${shop.id}`, changes))).toMatchObject({ verified });
  }
});

test('the search text of release 1.0.0 is rewritten, batch after batch', async () => {
  const dump = `${readFileSync('test/postgres/fixtures/release-1.0.0.sql')}
    update public.users set phone = '+4915123456789' where name = 'Anna Keller';
    insert into public.users (id, role, name, created_at)
    select gen_random_uuid(), 'customer', 'O’Brien', now() from generate_series(1, 10001);`;
  const { knex, town } = await start({ dump });
  const host = await town.signIn('host@example.com');

  expect(await host.readAll('/businesses?q=ristorante')).toMatchObject([
    { name: 'Trattoria del Ponte' },
  ]);
  expect(await host.readAll('/customers?q=an+0151')).toMatchObject([{ name: 'Anna Keller' }]);
  expect(await knex('users').where({ search_text: ' brien obrien' }).count()).toEqual([
    { count: 10_001 },
  ]);
});
