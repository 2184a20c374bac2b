import { DatabaseError } from 'pg';

import type { ProfileRecord, UserChanges, UserLabelRecord, UserRecord } from './records';
import { Queries, toInstant } from '../../db/queries';
import { customerSearchText } from '../../db/search';
import type { UserLabelRow, UserRow } from '../../db/tables/accounts';
import type { BusinessRow } from '../../db/tables/businesses';
import { toBusiness } from '../businesses/queries';

export interface ProfileRow {
  account: UserRow;
  business: BusinessRow | null;
}

function toUser(row: UserRow): UserRecord {
  return {
    id: row.id,
    role: row.role,
    isStaff: row.employer_id !== null,
    email: row.email ?? '',
    name: row.name,
    phone: row.phone,
    customerCode: row.customer_code,
    language: row.language,
    createdAt: toInstant(row.created_at),
  };
}

export function toUserLabel(row: UserLabelRow): UserLabelRecord {
  return { id: row.id, name: row.name, isStaff: row.employer_id !== null, deleted: row.deleted };
}

export function toProfile({ account, business }: ProfileRow): ProfileRecord {
  return { user: toUser(account), business: business && toBusiness(business) };
}

export class UserQueries extends Queries {
  /** The id of the address's user, which is `id` if there was none. */
  async findOrCreate(user: { id: string; email: string; createdAt: Date }): Promise<string> {
    const [row] = await this.knex('users')
      .insert({ id: user.id, email: user.email, created_at: user.createdAt })
      // Unlike ignoring the conflict, this locks the row and returns it.
      .onConflict('email')
      .merge({ deleted: false })
      .returning('id');
    return (row as Pick<UserRow, 'id'>).id;
  }

  findProfile(id: string): Promise<ProfileRecord | undefined> {
    return this.#findProfileBy('id', id);
  }

  findByEmail(email: string): Promise<ProfileRecord | undefined> {
    return this.#findProfileBy('email', email);
  }

  /** Holds off all other work on the user's profile, stays and activations. */
  async lockForUpdate(id: string): Promise<UserRecord | undefined> {
    const row = await this.knex('users').where({ id, deleted: false }).forNoKeyUpdate().first();
    return row && toUser(row);
  }

  /** Takes the same lock by customer code. */
  async lockByCode(code: string): Promise<UserRecord | undefined> {
    const row = await this.knex('users').where({ customer_code: code }).forNoKeyUpdate().first();
    return row && toUser(row);
  }

  async update(id: string, { customerCode, employerId, ...changes }: UserChanges): Promise<void> {
    const [row] = await this.knex('users')
      .where({ id })
      .update({ id, ...changes, customer_code: customerCode, employer_id: employerId }, '*');
    await this.#setSearchText(id, customerSearchText(row as UserRow));
  }

  /** False if another account holds the address. The transaction can then only be abandoned. */
  async setEmail(id: string, email: string): Promise<boolean> {
    try {
      await this.knex('users').where({ id }).update({ email });
      return true;
    } catch (error) {
      if (error instanceof DatabaseError && error.constraint === 'users_email_key') return false;
      throw error;
    }
  }

  async anonymise(id: string): Promise<void> {
    await this.knex('users')
      .where({ id })
      .update({ deleted: true, email: null, name: null, phone: null, customer_code: null });
    await this.#setSearchText(id, '');
    await this.knex('audit_log')
      .where({ user_id: id })
      .update({ old_value: null, new_value: null });
  }

  async #findProfileBy(column: 'id' | 'email', value: string): Promise<ProfileRecord | undefined> {
    const row = await this.knex('users as account')
      .leftJoin('businesses as business', (join) =>
        join.on('business.owner_id', 'account.id').orOn('business.id', 'account.employer_id'),
      )
      .where({ [`account.${column}`]: value, 'account.deleted': false })
      .first<ProfileRow | undefined>(this.nested('account', 'business'));
    return row && toProfile(row);
  }

  async #setSearchText(id: string, text: string): Promise<void> {
    await this.knex('users').where({ id }).update({ search_text: text });
    await this.knex('customer_totals')
      .where({ customer_id: id })
      .whereNot({ search_text: text })
      .update({ search_text: text });
  }
}
