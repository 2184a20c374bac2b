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

export const accounts = staff;
