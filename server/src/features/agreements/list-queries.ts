import { partnerRole, type BusinessRole } from '@ospiva/contract';

import {
  toAgreement,
  toAgreementCounts,
  type AgreementCountRow,
  type JoinedAgreementRow,
} from './queries';
import type { AgreementFilter, AgreementKey, AgreementList, Party } from './records';
import { Queries, type PreparedStatement } from '../../db/queries';
import type { Slice } from '../../paging';

interface ListRow {
  page: (JoinedAgreementRow & { place: number; vouchers: number })[] | null;
  counts: AgreementCountRow[] | null;
  currency: string;
}

// Hand-written and prepared, because planning it takes longer than running it. As one statement,
// its counts and its rows are also of the same moment. Each variant has its own text: given a
// switch as a binding, PostgreSQL would plan it again for every call.
function listStatement(own: BusinessRole, isSearch: boolean, byUse: boolean): PreparedStatement {
  const partnerId = `${partnerRole(own)}_id`;
  const hasEveryWord = `(
    select bool_and(strpos(search_text, word) > 0)
    from businesses, unnest(cast(:words as text[])) word where id = ${partnerId}
  )`;
  const voucherCount = `(
    select coalesce(sum(voucher_count), 0) from partnership_totals where agreement_id = matching.id
  )`;
  return {
    name: `${own}-agreements${isSearch ? '-search' : ''}${byUse ? '-by-use' : ''}`,
    sql: `
      with matching as (
        select id, status, email_sent, email_sending_until from agreements
        where ${own}_id = :businessId and ${isSearch ? hasEveryWord : 'true'}
      ), agreement_count as (
        select status, email_sent, email_sending_until, count(*) from matching group by 1, 2, 3
      ), sortable as (
        select id,
          -- An invitation whose email failed goes to the top of its group.
          cast(
            status = 'pending' and not email_sent and (email_sending_until > :now) is not true
            as integer
          ) - 2 * array_position(:statuses, status) as place,
          ${byUse ? voucherCount : '0'} as vouchers
        from matching where status = any(:statuses)
      ), chosen as (
        select * from sortable
        where ((place, vouchers, id) < (:place, :vouchers, :id)) is not false
        order by place desc, vouchers desc, id desc limit :limit
      ), page as (
        select agreement, partner, place, vouchers from chosen
        join agreement_summaries agreement on agreement.id = chosen.id
        join business_summaries partner on partner.id = agreement.${partnerId}
      )
      select
        (select json_agg(page order by place desc, vouchers desc, (agreement).id desc) from page) as page,
        (select json_agg(agreement_count) from agreement_count) as counts,
        (select currency from settings)`,
  };
}

export class AgreementListQueries extends Queries {
  async list(
    party: Party,
    { statuses, byUse, words, now }: AgreementFilter,
    { after, limit }: Slice<AgreementKey>,
  ): Promise<AgreementList> {
    const statement = listStatement(party.type, words.length > 0, byUse);
    const [place, vouchers, id] = after ?? [null, null, null];
    const filter = { businessId: party.id, words, statuses: [...statuses], now };
    const slice = { place, vouchers, id, limit };
    const [row] = (await this.run(statement, { ...filter, ...slice })) as [ListRow];
    return {
      rows: (row.page ?? []).map((each) => ({
        agreement: toAgreement(each),
        key: [each.place, each.vouchers, each.agreement.id],
      })),
      counts: toAgreementCounts(row.counts ?? [], now),
      currency: row.currency,
    };
  }
}
