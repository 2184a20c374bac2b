export const backOffice = `
alter table settings add how_to_pay text, add tax_note text;

create table operator (
  only_row boolean primary key default true check (only_row),
  name text,
  address text,
  email text,
  phone text,
  app_store_url text,
  play_store_url text
);
insert into operator default values;

create table terms (
  language text primary key,
  text text not null
);

create table administrators (
  email text primary key,
  added_at timestamptz not null
);

create table administrator_sessions (
  token_hash text primary key,
  email text not null references administrators on delete cascade,
  expires_at timestamptz not null
);

-- administrator is null for the command. user_id is whom the two values are personal to.
create table audit_log (
  id bigint generated always as identity primary key,
  created_at timestamptz not null,
  administrator text,
  action text not null,
  business_id uuid references businesses,
  user_id uuid,
  subject_id uuid,
  old_value text,
  new_value text
);
create index audit_log_by_business on audit_log (business_id, id);
create index audit_log_by_administrator on audit_log (administrator, id);
create index audit_log_by_user on audit_log (user_id) where user_id is not null;

-- A report is of a business's listing or, with agreement_id, of an invitation that it sent.
create table reports (
  id uuid primary key,
  reporter_id uuid not null references users,
  business_id uuid not null references businesses,
  agreement_id uuid references agreements,
  reason text not null,
  created_at timestamptz not null,
  closed_at timestamptz
);
create index reports_by_business on reports (business_id);
create index reports_by_reporter on reports (reporter_id);
create index open_reports on reports (id) where closed_at is null;

create index stays_by_arrival on stays (arrival) where not voided;
`;
