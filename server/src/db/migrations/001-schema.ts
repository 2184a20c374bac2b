export const schema = `
create extension if not exists btree_gist;
create extension if not exists btree_gin;
create extension if not exists pg_trgm;

create table settings (
  only_row boolean primary key default true check (only_row),
  commission_cents integer not null check (commission_cents >= 0),
  currency text not null
);
insert into settings (commission_cents, currency) values (100, 'EUR');

-- A user has no role between their first sign-in and their first profile.
create table users (
  id uuid primary key,
  email text unique,
  role text check (role in ('customer', 'accommodation', 'merchant')),
  name text,
  search_name text not null default '',
  phone text,
  customer_code text unique,
  language text not null default 'en',
  created_at timestamptz not null,
  deleted boolean not null default false,
  constraint deleted_users_are_anonymous
    check (not deleted or num_nonnulls(email, name, phone, customer_code) = 0)
);
create index users_without_profile on users (created_at) where role is null;

create table sign_in_codes (
  email_hash text primary key,
  code_hash text not null,
  tries integer not null default 0,
  expires_at timestamptz not null
);

create table sessions (
  id uuid primary key,
  user_id uuid not null references users,
  last_refresh_hash text,
  expires_at timestamptz not null
);
create index sessions_by_user on sessions (user_id);

create table tokens (
  refresh_hash text primary key,
  access_hash text not null unique,
  parent_hash text,
  session_id uuid not null references sessions on delete cascade,
  access_expires_at timestamptz not null,
  expires_at timestamptz not null
);
create index tokens_by_session on tokens (session_id);

create table idempotency_keys (
  user_id uuid not null,
  key text not null,
  fingerprint text not null,
  record_id uuid not null,
  expires_at timestamptz not null,
  primary key (user_id, key)
);

-- The layout that rate-limiter-flexible expects.
create table rate_limits (
  key varchar(255) primary key,
  points integer not null default 0,
  expire bigint
);

create table businesses (
  id uuid primary key,
  owner_id uuid not null unique references users,
  type text not null check (type in ('accommodation', 'merchant')),
  name text not null,
  category text,
  address text not null,
  city text not null,
  lat double precision,
  lng double precision,
  description text not null,
  discount_percent integer check (discount_percent between 1 and 50),
  time_zone text not null,
  logo_id uuid,
  active boolean not null default true,
  closed boolean not null default false,
  sort_name text collate "C" not null,
  search_city text not null,
  search_text text not null,
  -- All that is kept of a closed merchant, for the administrator's statements.
  statement_name text,
  statement_address text,
  check ((lat is null) = (lng is null)),
  check ((type = 'merchant' and not closed) = (discount_percent is not null))
);
create index businesses_by_name on businesses (sort_name, id) where active;
create index businesses_by_city on businesses (search_city, sort_name, id) where active;
create index businesses_search on businesses using gin (search_text gin_trgm_ops)
  with (fastupdate = off);

create table logos (
  id uuid primary key,
  business_id uuid not null unique references businesses,
  image bytea not null
);

create table stays (
  id uuid primary key,
  customer_id uuid not null references users,
  accommodation_id uuid not null references businesses,
  arrival date not null,
  departure date not null check (departure >= arrival),
  voided boolean not null default false,
  created_by uuid not null references users,
  created_at timestamptz not null,
  constraint stays_do_not_overlap exclude using gist (
    customer_id with =, accommodation_id with =, daterange(arrival, departure, '[]') with &&
  ) where (not voided)
);
create index stays_by_customer on stays (customer_id, departure);
create index stays_by_accommodation on stays (accommodation_id, departure) include (arrival)
  where not voided;

create table agreements (
  id uuid primary key,
  accommodation_id uuid not null references businesses,
  merchant_id uuid not null references businesses,
  status text not null check (status in ('pending', 'active', 'declined', 'ended')),
  message text,
  email_sent boolean not null default false,
  created_at timestamptz not null,
  responded_at timestamptz,
  ended_at timestamptz,
  ended_by text check (ended_by in ('accommodation', 'merchant'))
);
create unique index one_open_agreement_per_pair on agreements (accommodation_id, merchant_id)
  where status in ('pending', 'active');
create index agreements_by_accommodation on agreements (accommodation_id);
create index agreements_by_merchant on agreements (merchant_id);

-- A voucher may have lapsed and still be 'active' here: every read checks expires_at.
create table vouchers (
  id uuid primary key,
  code text not null unique,
  customer_id uuid not null references users,
  merchant_id uuid not null references businesses,
  accommodation_id uuid not null references businesses,
  stay_id uuid not null references stays,
  agreement_id uuid not null references agreements,
  discount_percent integer not null check (discount_percent between 1 and 50),
  status text not null check (status in ('active', 'registered', 'cancelled', 'expired')),
  created_at timestamptz not null,
  created_on date not null,
  expires_at timestamptz not null,
  expires_on date not null,
  registered_at timestamptz,
  registered_local text collate "C",
  commission_month text collate "C" generated always as (left(registered_local, 7)) stored,
  purchase_cents integer check (purchase_cents > 0),
  discount_cents integer,
  commission_cents integer,
  constraint amounts_exactly_when_registered check (
    num_nonnulls(registered_at, registered_local, purchase_cents, discount_cents, commission_cents)
      = case status when 'registered' then 5 else 0 end
  )
);
create unique index one_active_voucher_per_customer on vouchers (customer_id)
  where status = 'active';
create index vouchers_by_customer on vouchers (customer_id, id);
create index vouchers_registered on vouchers (merchant_id, commission_month, registered_at, id)
  where status = 'registered';
`;
