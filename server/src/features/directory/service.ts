import { can, foldText, searchWords, type InputOf, type Page } from '@ospiva/contract';
import { z } from 'zod';

import type { DirectoryEntry, DirectoryFilter, NameKey } from './records';
import type { UserContext } from '../../context';
import { orNotFound } from '../../errors';
import { fetchPage, keyPart, mapPage, type Ordering, type Slice } from '../../paging';
import { earliestToday } from '../../zones';
import type { OpenAgreement } from '../agreements/records';
import type { BusinessRecord } from '../businesses/records';
import { sortName } from '../businesses/sort-name';
import type { CurrentStay } from '../stays/records';
import { statusAt } from '../stays/status';
import { entitlementAt } from '../vouchers/entitlement';

type DirectoryKey = [inLeadingCity: boolean, ...NameKey];
const directoryKey = z.tuple([z.boolean(), keyPart.text, keyPart.id]);

/** The viewer's stays, and the open agreements of their hosts or of their own business. */
interface Viewer {
  stays: CurrentStay[];
  agreements: OpenAgreement[];
}

async function readViewer({ db, user, business, now }: UserContext): Promise<Viewer> {
  if (business) {
    const partyIds = can(user, 'manageAgreements') ? [business.id] : [];
    return { stays: [], agreements: await db.agreements.listOpen(business.type, partyIds) };
  }
  const stays = await db.stays.listCurrent(user.id, earliestToday(now));
  const hostIds = stays.map((stay) => stay.accommodationId);
  return { stays, agreements: await db.agreements.listOpen('accommodation', hostIds) };
}

function toEntry(
  { user, now }: UserContext,
  viewer: Viewer,
  business: BusinessRecord,
): DirectoryEntry {
  const isPartnerType = business.type === (user.role === 'merchant' ? 'accommodation' : 'merchant');
  const agreements = isPartnerType
    ? viewer.agreements.filter((each) => each[`${business.type}Id`] === business.id)
    : [];
  const applies = user.role === 'customer' && isPartnerType;
  return {
    business,
    agreements,
    activation: applies ? entitlementAt(business, viewer.stays, agreements, now) : null,
  };
}

/** Lists one city's businesses and then all the others, each part in name order. */
async function listCityFirst(
  { db }: UserContext,
  folded: string,
  filter: DirectoryFilter,
  { after, limit }: Slice<DirectoryKey>,
): Promise<BusinessRecord[]> {
  const inside = after?.[0] ?? true;
  const rows = await db.directory.list(
    { ...filter, city: { folded, inside } },
    { after: after && [after[1], after[2]], limit },
  );
  if (!inside || rows.length === limit) return rows;
  const rest = await db.directory.list({ ...filter, city: { folded, inside: false } }, { limit });
  return [...rows, ...rest];
}

export async function listDirectory(
  context: UserContext,
  query: InputOf<'listBusinesses'>['query'],
): Promise<Page<DirectoryEntry>> {
  const { db, business, now } = context;
  const viewer = await readViewer(context);
  const usableStays = viewer.stays.filter(
    (stay) => statusAt(stay, now) === 'active' && stay.accommodationOpen,
  );
  const filter: DirectoryFilter = {
    type: query.type,
    category: query.category,
    words: searchWords(query.q ?? ''),
    partneredWith: query.usable ? usableStays.map((stay) => stay.accommodationId) : undefined,
  };
  const leadingCity = query.ownCityFirst && business ? foldText(business.city) : null;
  const ordering: Ordering<BusinessRecord, DirectoryKey> = {
    key: directoryKey,
    keyOf: ({ city, name, id }) => [foldText(city) === leadingCity, sortName(name), id],
  };

  const page = await fetchPage(query, ordering, ({ after, limit }) =>
    leadingCity === null
      ? db.directory.list(filter, { after: after && [after[1], after[2]], limit })
      : listCityFirst(context, leadingCity, filter, { after, limit }),
  );
  return mapPage(page, (listed) => toEntry(context, viewer, listed));
}

export async function findInDirectory(context: UserContext, id: string): Promise<DirectoryEntry> {
  const business = orNotFound(await context.db.directory.find(id));
  return toEntry(context, await readViewer(context), business);
}
