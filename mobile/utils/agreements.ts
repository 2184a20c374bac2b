import type { Agreement, BusinessSummary, Role } from '@ospiva/contract';

export function partnerIn(agreement: Agreement, viewer: Role): BusinessSummary {
  return viewer === 'merchant' ? agreement.accommodation : agreement.merchant;
}

export interface AgreementEvent {
  kind: 'invited' | 'accepted' | 'declined' | 'withdrawn' | 'ended';
  at: string;
  by: Role;
}

/** What has happened to an agreement, oldest first. */
export function eventsOf({
  status,
  createdAt,
  respondedAt,
  endedAt,
  endedBy,
}: Agreement): AgreementEvent[] {
  const events: AgreementEvent[] = [{ kind: 'invited', at: createdAt, by: 'accommodation' }];
  if (respondedAt) {
    events.push({
      kind: status === 'declined' ? 'declined' : 'accepted',
      at: respondedAt,
      by: 'merchant',
    });
  }
  if (endedAt && endedBy) {
    const withdrawn = !respondedAt && endedBy === 'accommodation';
    events.push({ kind: withdrawn ? 'withdrawn' : 'ended', at: endedAt, by: endedBy });
  }
  return events;
}

export function needsResending({ status, emailSent }: Agreement, viewer: Role): boolean {
  return viewer === 'accommodation' && status === 'pending' && !emailSent;
}
