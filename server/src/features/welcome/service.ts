import type { Business, ReplyOf } from '@ospiva/contract';

import type { BusinessContext, Context } from '../../context';
import { orNotFound } from '../../errors';
import { presentBusiness } from '../businesses/present';

const TOKEN = /^[0-9a-f]{32}$/;

type WelcomeUrls = ReplyOf<'getWelcomePage'>;

export interface Welcome extends WelcomeUrls {
  host: Business;
  partners: Business[];
}

function welcomeUrls({ publicUrl }: Context, token: string): WelcomeUrls {
  const url = `${publicUrl}/welcome/${token}`;
  return { url, printUrl: `${url}/print` };
}

export async function findWelcomeUrls(context: BusinessContext): Promise<WelcomeUrls> {
  return welcomeUrls(context, orNotFound(await context.db.welcome.findToken(context.business.id)));
}

/** What a host's page shows. A suspended or closed host has none. */
export async function findWelcome(context: Context, token: string): Promise<Welcome> {
  const { welcome } = context.db;
  const host = orNotFound(TOKEN.test(token) ? await welcome.findHost(token) : undefined);
  const partners = (await welcome.listPartners(host.id))
    .map((partner) => presentBusiness(context, partner))
    // Those that are closed for now go last.
    .sort((a, b) => Number(a.closedUntil !== null) - Number(b.closedUntil !== null));
  return { host: presentBusiness(context, host), partners, ...welcomeUrls(context, token) };
}
