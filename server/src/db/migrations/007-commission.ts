const ledger = `
-- amount_cents is what an entry takes off the balance, so a reversal's is negative.
create table ledger_entries (
  id uuid primary key,
  position integer generated always as identity,
  merchant_id uuid not null references businesses,
  kind text not null check (kind in ('payment', 'credit', 'reversal')),
  amount_cents bigint not null check (amount_cents <> 0),
  day date not null,
  note text,
  voucher_id uuid references vouchers,
  reverses_id uuid references ledger_entries,
  created_at timestamptz not null,
  check ((kind = 'credit') = (voucher_id is not null)),
  check (kind <> 'credit' or note is not null),
  check ((kind = 'reversal') = (reverses_id is not null)),
  check ((kind = 'reversal') = (amount_cents < 0))
);
create index ledger_entries_by_merchant on ledger_entries (merchant_id, position)
  include (amount_cents);
create index ledger_entries_by_voucher on ledger_entries (voucher_id) where voucher_id is not null;
create unique index one_reversal_per_entry on ledger_entries (reverses_id)
  where reverses_id is not null;

-- The credits that have not been reversed.
create view voucher_credits as
  select * from ledger_entries credit
  where voucher_id is not null
    and not exists (select from ledger_entries where reverses_id = credit.id);

-- The queue of emails that ask for payment, and the record of them. It holds no address.
create table payment_requests (
  batch_id uuid not null,
  merchant_id uuid not null references businesses,
  position integer generated always as identity unique,
  status text not null check (status in ('queued', 'sending', 'sent', 'failed', 'skipped')),
  amount_cents bigint not null,
  requested_at timestamptz not null,
  sending_until timestamptz,
  sent_at timestamptz,
  primary key (batch_id, merchant_id)
);
create index payment_requests_by_merchant on payment_requests (merchant_id, position);
create unique index one_waiting_request_per_merchant on payment_requests (merchant_id)
  where status in ('queued', 'sending');
`;

const debtors = `
create table billing_details (
  merchant_id uuid primary key references businesses,
  legal_name text not null,
  tax_number text not null,
  address text not null,
  postcode text not null,
  city text not null,
  country text not null,
  email text not null,
  e_invoice_address text
);

-- What a merchant was known by, saved each time that it changed after its first voucher.
-- vouchers_so_far is how many it had registered by then, so registering need not touch this table.
create table former_identities (
  position integer generated always as identity primary key,
  merchant_id uuid not null references businesses,
  name text not null,
  address text not null,
  billing jsonb,
  vouchers_so_far integer not null,
  replaced_at timestamptz
);
create index former_identities_by_merchant on former_identities (merchant_id);

-- How to reach a deleted merchant, until its balance is settled.
create table debtor_contacts (
  merchant_id uuid primary key references businesses,
  email text not null
);

-- The addresses that owners gave up while their business was suspended.
create table suspended_addresses (
  email_hash text not null,
  business_id uuid not null references businesses,
  primary key (email_hash, business_id)
);

insert into former_identities (merchant_id, name, address, vouchers_so_far)
select id, statement_name, statement_address,
  (select coalesce(sum(voucher_count), 0) from commission_totals where merchant_id = businesses.id)
from businesses where statement_name is not null;
alter table businesses drop statement_name, drop statement_address;
`;

export const commission = ledger + debtors;
