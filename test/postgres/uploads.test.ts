import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { request } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { afterAll, expect, test } from 'vitest';

import { outcome } from '../support/client';
import { startSite } from '../support/processes';
import { logoForm, picture } from '../support/samples/businesses';

const TMPDIR = mkdtempSync(join(tmpdir(), 'ospiva-uploads-'));
afterAll(() => rmSync(TMPDIR, { recursive: true }));
const { url, town } = await (await startSite()).startServer({ TMPDIR });

const filesWaiting = () => expect.poll(() => readdirSync(TMPDIR).length, { timeout: 20_000 });
const upload = async (host, image = picture()) =>
  outcome(host.post(`/businesses/${host.id}/logo`, logoForm(await image.png().toBuffer())));

function stall(host) {
  const headers = {
    Authorization: `Bearer ${host.accessToken}`,
    'Content-Type': 'multipart/form-data; boundary=x',
  };
  const sending = request(`${url}/businesses/${host.id}/logo`, { method: 'POST', headers });
  sending.write('--x\r\nContent-Disposition: form-data; name="logo"; filename="a.png"\r\n\r\nPNG');
  return sending.on('error', () => undefined);
}

test('the built server redraws or refuses a picture, and leaves no file behind', async () => {
  const host = await town.host();
  expect(await upload(host)).toBe('200');
  expect(await upload(host, picture(100_000, 5))).toBe('413 picture_side_too_long');
  await filesWaiting().toBe(0);
});

test('a sender whose uploads have stalled holds up only itself', async () => {
  const [slow, other] = [await town.host(), await town.host()];
  const stalled = Array.from({ length: 10 }, () => stall(slow));
  await filesWaiting().toBe(10);
  expect(await upload(slow)).toBe('429 too_many_uploads');
  expect(await upload(other)).toBe('200');

  for (const sending of stalled) sending.destroy();
  await filesWaiting().toBe(0);
  expect(await upload(slow)).toBe('200');
});
