const codes = `
alter table sign_in_codes
  drop constraint sign_in_codes_pkey, drop tries,
  add purpose text not null default 'app', add seed text, add resend_until timestamptz;
create index sign_in_codes_by_address on sign_in_codes (email_hash);
create unique index one_code_to_resend on sign_in_codes (email_hash, purpose)
  where seed is not null;
`;

const sessions = `
-- An ended session stays until it expires, so that its phone can be told why.
alter table sessions add device_model text, add ended_because text;

-- family_hash is null on tokens from release 1.0.0, which stay until they expire.
alter table tokens add family_hash text, add position bigint generated always as identity;
create index tokens_by_family on tokens (family_hash, position) where family_hash is not null;
`;

const staff = `
-- A row is an invitation until user_id is set. email stays as the owner typed it.
create table staff_members (
  id uuid primary key,
  business_id uuid not null references businesses,
  email text not null,
  name text not null,
  user_id uuid unique references users,
  invited_at timestamptz not null,
  email_status text not null check (email_status in ('sending', 'sent', 'failed', 'rejected')),
  -- When an unanswered invitation is cleared away.
  expires_at timestamptz,
  unique (business_id, email),
  check ((user_id is null) = (expires_at is not null))
);
create index staff_invitations_by_email on staff_members (email) where user_id is null;
`;

export const accounts = codes + sessions + staff;
