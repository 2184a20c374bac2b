import { readAccount } from './account';
import { statementEmail } from './email';
import type { BusinessContext } from '../../context';
import { ApiError, throwIfError } from '../../errors';
import { sendMail, type Mail } from '../../mail/mailer';
import { MINUTES_PER_DAY, type RateLimit, type Usage } from '../../rate-limits';
import { findEarlierWrite } from '../idempotency/service';

const STATEMENTS_A_DAY: RateLimit = {
  name: 'statements',
  limit: 30,
  minutes: MINUTES_PER_DAY,
  code: 'too_many_statements',
};

/** Held while the mail server is answering, so that a retry meanwhile sends no second copy. */
const ONE_AT_A_TIME: RateLimit = {
  name: 'statement-under-way',
  limit: 1,
  minutes: 1,
  code: 'statement_on_its_way',
};

async function writeStatement(
  { db, user, business }: BusinessContext,
  month: string,
): Promise<Mail> {
  const account = await readAccount(db, business.id);
  const totals = account.months.find((each) => each.month === month);
  if (!totals) throw new ApiError('empty_statement');
  const details = {
    to: user.email,
    language: user.language,
    name: business.name,
    settings: await db.settings.get(),
    operator: await db.settings.getOperator(),
    vouchers: await db.commission.listVoucherLines([business.id], month),
  };
  return statementEmail(details, totals, account.balanceCents);
}

/** The email is the whole action, so its idempotency key is stored only once it has gone. */
export async function emailStatement(context: BusinessContext, month: string): Promise<void> {
  const { db, business, rateLimiter, idempotencyKey: key } = context;
  const turn: Usage[] = [[ONE_AT_A_TIME, `${business.id} ${month}`]];
  const quota: Usage[] = [[STATEMENTS_A_DAY, business.id]];

  throwIfError(await rateLimiter.consume(turn));
  try {
    if (key && (await findEarlierWrite(db, key))) return;
    throwIfError(await rateLimiter.check(quota));
    const mail = await writeStatement(context, month);
    throwIfError(await rateLimiter.consume(quota));
    if ((await sendMail(context, mail)) !== 'sent') {
      await rateLimiter.refund(quota);
      throw new ApiError('statement_not_sent');
    }
    if (key) await db.idempotency.claim(key, business.id);
  } finally {
    await rateLimiter.refund(turn);
  }
}
