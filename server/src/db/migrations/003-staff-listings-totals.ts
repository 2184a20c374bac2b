const staffAndListings = `
alter table users add employer_id uuid references businesses;
alter table users rename search_name to search_text;
create index users_by_employer on users (employer_id) where employer_id is not null;

alter table businesses
  add cover_id uuid, add phone text, add website text, add opening_hours text,
  add conditions text, add closed_until date, add verified boolean not null default false;

alter table agreements add email_sending_until timestamptz;

-- registered_by is null on a voucher from before there were staff, which its owner registered.
-- It has no foreign key, or clearing each abandoned sign-up would read every voucher.
alter table vouchers add conditions text, add registered_by uuid;

-- As much of a user or a business as another record shows.
create view user_labels as select id, name, employer_id, deleted from users;
create view business_labels as select id, name, category, logo_id, closed from businesses;
create view business_summaries as
  select id, name, category, logo_id, closed, address, city, lat, lng, cover_id,
    discount_percent, closed_until, time_zone, active, verified
  from businesses;
`;

const salesTotals = `
truncate commission_totals, agreement_totals;
alter table commission_totals add sales_cents bigint not null, add discount_cents bigint not null;
alter table agreement_totals add month text collate "C" not null;

insert into commission_totals
  (merchant_id, month, rate_cents, voucher_count, sales_cents, discount_cents)
select merchant_id, commission_month, commission_cents,
  count(*), sum(purchase_cents), sum(discount_cents)
from vouchers where status = 'registered' group by 1, 2, 3 order by 1, 2;

insert into agreement_totals (agreement_id, month, voucher_count, saved_cents)
select agreement_id, commission_month, count(*), sum(discount_cents)
from vouchers where status = 'registered' group by 1, 2 order by 1, 2;

create or replace function count_registration() returns trigger language plpgsql as $$
declare
  added integer := case when old.status = 'registered' then 0 else 1 end;
  sold integer := new.purchase_cents - coalesce(old.purchase_cents, 0);
  saved integer := new.discount_cents - coalesce(old.discount_cents, 0);
begin
  update commission_totals
  set voucher_count = voucher_count + added, sales_cents = sales_cents + sold,
    discount_cents = discount_cents + saved
  where id = (
    select id from commission_totals
    where merchant_id = new.merchant_id and month = new.commission_month
      and rate_cents = new.commission_cents
    limit 1 for update skip locked
  );
  if not found then
    insert into commission_totals
      (merchant_id, month, rate_cents, voucher_count, sales_cents, discount_cents)
    values (new.merchant_id, new.commission_month, new.commission_cents, added, sold, saved);
  end if;

  update agreement_totals
  set voucher_count = voucher_count + added, saved_cents = saved_cents + saved
  where id = (
    select id from agreement_totals
    where agreement_id = new.agreement_id and month = new.commission_month
    limit 1 for update skip locked
  );
  if not found then
    insert into agreement_totals (agreement_id, month, voucher_count, saved_cents)
    values (new.agreement_id, new.commission_month, added, saved);
  end if;
  return null;
end $$;

drop index agreement_totals_by_agreement;
create index agreement_totals_by_agreement on agreement_totals (agreement_id, month);
`;

const customerTotals = `
drop function link_guest, link_voucher, rename_links cascade;
alter table customer_links rename to customer_totals;
alter table customer_totals rename search_name to search_text;
alter index customer_links_pkey rename to customer_totals_pkey;
alter index customer_links_search rename to customer_totals_search;

-- A search for a common name fills its page from this index alone; a rare one uses the trigrams.
drop index customer_links_by_date;
create index customer_totals_by_date on customer_totals (business_id, last_date, customer_id)
  include (voucher_count, search_text);

-- The latest departure, of a voided stay only if there is no other.
-- Every writer of stays holds the customer's lock, so it cannot move meanwhile.
create function count_stay() returns trigger language plpgsql as $$
begin
  insert into customer_totals (customer_id, business_id, last_date, search_text)
  select new.customer_id, new.accommodation_id,
    coalesce(
      max(departure) filter (where accommodation_id = new.accommodation_id and not voided),
      max(departure) filter (where accommodation_id = new.accommodation_id)
    ),
    (select search_text from users where id = new.customer_id)
  from stays where customer_id = new.customer_id
  on conflict (customer_id, business_id) do update set last_date = excluded.last_date;
  return null;
end $$;

create trigger count_stay after insert or update on stays
  for each row execute function count_stay();

-- Gives a row to each guest whose only stays were voided.
update stays set voided = true where voided;

create function count_voucher() returns trigger language plpgsql as $$
declare
  latest date := greatest(new.created_on, left(new.registered_local, 10)::date);
  added integer := case tg_op when 'INSERT' then 1 else 0 end;
begin
  insert into customer_totals as total
    (customer_id, business_id, last_date, voucher_count, search_text)
  select id, new.merchant_id, latest, added, search_text from users where id = new.customer_id
  on conflict (customer_id, business_id) do update
  set last_date = greatest(total.last_date, latest), voucher_count = total.voucher_count + added;

  if added > 0 then
    update customer_totals set voucher_count = voucher_count + added
    where customer_id = new.customer_id and business_id = new.accommodation_id;
  end if;
  return null;
end $$;

create trigger count_new_voucher after insert on vouchers
  for each row execute function count_voucher();
create trigger count_later_registration after update of status on vouchers
  for each row when (left(new.registered_local, 10)::date > new.created_on)
  execute function count_voucher();
`;

export const staffListingsTotals = staffAndListings + salesTotals + customerTotals;
