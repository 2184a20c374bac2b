import {
  validateAgreementMove,
  type Agreement,
  type BusinessRole,
  type BusinessSummary,
  type RequestOf,
  type Role,
} from '@ospiva/contract';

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

export function awaitsEmail({ status, emailSent }: Agreement, viewer: Role): boolean {
  return viewer === 'accommodation' && status === 'pending' && !emailSent;
}

type MoveRequest = RequestOf<'moveAgreement'>;

const MOVES = {
  accept: { from: 'pending', status: 'active' },
  decline: { from: 'pending', status: 'declined' },
  declineAndBlock: { from: 'pending', status: 'declined', block: true },
  withdraw: { from: 'pending', status: 'ended' },
  end: { from: 'active', status: 'ended' },
  block: { from: 'declined', status: 'declined', block: true },
  unblock: { from: 'declined', status: 'declined', block: false },
} as const satisfies Record<string, MoveRequest['body']>;
export type Move = keyof typeof MOVES;

export function moveRequest({ id }: Agreement, move: Move): MoveRequest {
  return { params: { id }, body: MOVES[move] };
}

const PARTINGS = ['decline', 'withdraw', 'end'] as const;
export type Parting = (typeof PARTINGS)[number];

/** The way out that the viewer's side has, if it has one. */
export function partingOf({ status }: Agreement, viewer: BusinessRole): Parting | undefined {
  return PARTINGS.find(
    (move) =>
      MOVES[move].from === status && !validateAgreementMove(status, MOVES[move].status, viewer),
  );
}
