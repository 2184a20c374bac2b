/** Tables that triggers keep in step with stays and vouchers, so that no read sums up history. */
export const runningTotals = `
-- A total is the sum of its rows. A writer takes any row that is not locked, or adds one,
-- so tills registering at the same moment never wait for each other.
create table commission_totals (
  id bigint generated always as identity primary key,
  merchant_id uuid not null,
  month text collate "C" not null,
  rate_cents integer not null,
  voucher_count integer not null
) with (fillfactor = 70);
create index commission_totals_by_merchant on commission_totals (merchant_id, month);
create index commission_totals_by_month on commission_totals (month);

create table agreement_totals (
  id bigint generated always as identity primary key,
  agreement_id uuid not null,
  voucher_count integer not null,
  saved_cents bigint not null
) with (fillfactor = 70);
create index agreement_totals_by_agreement on agreement_totals (agreement_id);

create function count_registration() returns trigger language plpgsql as $$
declare
  added integer := case when old.status = 'registered' then 0 else 1 end;
  saved integer := new.discount_cents - coalesce(old.discount_cents, 0);
begin
  update commission_totals set voucher_count = voucher_count + added
  where id = (
    select id from commission_totals
    where merchant_id = new.merchant_id and month = new.commission_month
      and rate_cents = new.commission_cents
    limit 1 for update skip locked
  );
  if not found then
    insert into commission_totals (merchant_id, month, rate_cents, voucher_count)
    values (new.merchant_id, new.commission_month, new.commission_cents, added);
  end if;

  update agreement_totals
  set voucher_count = voucher_count + added, saved_cents = saved_cents + saved
  where id = (
    select id from agreement_totals where agreement_id = new.agreement_id
    limit 1 for update skip locked
  );
  if not found then
    insert into agreement_totals (agreement_id, voucher_count, saved_cents)
    values (new.agreement_id, added, saved);
  end if;
  return null;
end $$;

create trigger count_registration after insert or update on vouchers
  for each row when (new.status = 'registered') execute function count_registration();

-- One row for each customer whom a business may see.
create table customer_links (
  customer_id uuid not null,
  business_id uuid not null,
  last_date date not null,
  voucher_count integer not null default 0,
  search_name text not null,
  primary key (customer_id, business_id)
) with (fillfactor = 90);
create index customer_links_by_date on customer_links (business_id, last_date, customer_id);
create index customer_links_search on customer_links
  using gin (business_id, search_name gin_trgm_ops) with (fastupdate = off);

-- Every writer of stays holds the customer's lock, so the latest departure cannot move meanwhile.
create function link_guest() returns trigger language plpgsql as $$
declare
  latest date := (
    select max(departure) filter (where accommodation_id = new.accommodation_id and not voided)
    from stays where customer_id = new.customer_id
  );
begin
  if latest is null then
    delete from customer_links
    where customer_id = new.customer_id and business_id = new.accommodation_id;
  else
    insert into customer_links (customer_id, business_id, last_date, search_name)
    select id, new.accommodation_id, latest, search_name from users where id = new.customer_id
    on conflict (customer_id, business_id) do update set last_date = excluded.last_date;
  end if;
  return null;
end $$;

create trigger link_guest after insert or update on stays
  for each row execute function link_guest();

create function link_voucher() returns trigger language plpgsql as $$
declare
  latest date := coalesce(left(new.registered_local, 10)::date, new.created_on);
begin
  if tg_op = 'UPDATE' then
    update customer_links set last_date = latest
    where customer_id = new.customer_id and business_id = new.merchant_id;
    return null;
  end if;

  insert into customer_links as link
    (customer_id, business_id, last_date, voucher_count, search_name)
  select id, new.merchant_id, latest, 1, search_name from users where id = new.customer_id
  on conflict (customer_id, business_id) do update
  set last_date = greatest(link.last_date, latest), voucher_count = link.voucher_count + 1;

  update customer_links set voucher_count = voucher_count + 1
  where customer_id = new.customer_id and business_id = new.accommodation_id;
  return null;
end $$;

create trigger link_new_voucher after insert on vouchers
  for each row execute function link_voucher();
create trigger link_later_registration after update of status on vouchers
  for each row when (left(new.registered_local, 10)::date > new.created_on)
  execute function link_voucher();

create function rename_links() returns trigger language plpgsql as $$
begin
  update customer_links set search_name = new.search_name where customer_id = new.id;
  return null;
end $$;

create trigger rename_links after update of search_name on users
  for each row when (old.search_name <> new.search_name) execute function rename_links();
`;
