export const blocksAndWelcome = `
create table invitation_blocks (
  accommodation_id uuid not null references businesses,
  merchant_id uuid not null references businesses,
  primary key (accommodation_id, merchant_id)
);

-- The default is drawn for each row, so the businesses that exist already get one too.
alter table businesses add welcome_token text not null unique
  default replace(cast(gen_random_uuid() as text), '-', '');

drop index agreements_by_accommodation;
create index agreements_by_pair on agreements (accommodation_id, merchant_id);
create index merchants_by_town on businesses (search_city, city) where active and type = 'merchant';

-- An agreement's totals, with those of the earlier agreements between the same two businesses.
create view partnership_totals as
  select agreement.id as agreement_id, earlier.id = agreement.id as is_own,
    total.month, total.voucher_count, total.saved_cents
  from agreements agreement
  join agreements earlier using (accommodation_id, merchant_id)
  join agreement_totals total on total.agreement_id = earlier.id
  where earlier.id <= agreement.id;

create view agreement_summaries as
  select agreement.*, total.*, agreement.status = 'declined' and exists (
    select from invitation_blocks
    where accommodation_id = agreement.accommodation_id and merchant_id = agreement.merchant_id
  ) as blocked
  from agreements agreement, lateral (
    select coalesce(sum(voucher_count) filter (where is_own), 0) as voucher_count,
      coalesce(sum(saved_cents) filter (where is_own), 0) as saved_cents,
      coalesce(sum(voucher_count), 0) as partner_voucher_count,
      coalesce(sum(saved_cents), 0) as partner_saved_cents
    from partnership_totals where agreement_id = agreement.id
  ) total;
`;
