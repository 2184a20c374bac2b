import {
  validateAgreementMove,
  searchWords,
  type AgreementCounts,
  type InputOf,
  type Page,
} from '@ospiva/contract';
import { z } from 'zod';

import type { AgreementDetailRecord, AgreementKey, AgreementRecord } from './records';
import type { BusinessContext } from '../../context';
import { ApiError, orNotFound, throwIfError } from '../../errors';
import { fetchPage, keyPart, type Ordering } from '../../paging';
import { writeOnce } from '../idempotency/service';

const mostUrgentFirst: Ordering<AgreementRecord, AgreementKey> = {
  key: z.tuple([keyPart.rank, keyPart.id]),
  keyOf: ({ urgency, id }) => [urgency, id],
};

export function listAgreements(
  { db, business, now }: BusinessContext,
  query: InputOf<'listAgreements'>['query'],
): Promise<[Page<AgreementRecord>, AgreementCounts]> {
  const words = searchWords(query.q ?? '');
  return Promise.all([
    fetchPage(query, mostUrgentFirst, (slice) =>
      db.agreements.list(business, { status: query.status, words }, slice),
    ),
    db.agreements.count(business, words, now),
  ]);
}

export function moveAgreement(
  context: BusinessContext,
  id: string,
  { status: to, from: seen }: InputOf<'moveAgreement'>['body'],
): Promise<AgreementDetailRecord> {
  const { business, now } = context;
  return writeOnce(context, {
    recordId: id,
    read: ({ agreements }) => agreements.find(id, business),
    async write({ agreements }) {
      const from = orNotFound(await agreements.lockForUpdate(id, business));
      if (seen && seen !== from) throw new ApiError('agreement_changed', { status: from });
      throwIfError(validateAgreementMove(from, to, business.type));
      await agreements.move(id, to, business.type, now);
    },
  });
}
