import { ROUTES } from '@ospiva/contract';

import { accountSamples } from './samples/accounts';
import { agreementSamples } from './samples/agreements';
import { businessSamples } from './samples/businesses';
import { commissionSamples } from './samples/commission';
import { serviceSamples } from './samples/service';
import { voucherSamples } from './samples/vouchers';

/** For every route, a function from the scene below to a request that succeeds when `by` sends it. */
const SAMPLES = {
  ...accountSamples,
  ...agreementSamples,
  ...businessSamples,
  ...commissionSamples,
  ...serviceSamples,
  ...voucherSamples,
};

/** A route's sample request, in a fresh scene where one voucher is used and another active. */
export async function sampleCall(town, name) {
  const { voucher: used, ...people } = await town.sceneWithVoucher();
  await town.register(people.shop, used);
  const scene = { ...people, used, voucher: await town.activate(people.guest, people.shop) };
  return { ...(await SAMPLES[name]({ town, ...scene })), scene };
}

export function sendCall(person, name, { id, query, body }, headers?) {
  const { method, path } = ROUTES[name];
  const url = `${path.replace(':id', id)}?${new URLSearchParams(query)}`;
  return person.send(method, url, body, headers);
}
