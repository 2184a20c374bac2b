import { foldText } from '@ospiva/contract';

import type { CustomerName, ProfileRecord, UserChanges, UserRecord } from './records';
import { jsonOf, Queries } from '../../db/queries';
import { BUSINESS } from '../businesses/queries';

const USER = jsonOf<UserRecord>({
  id: 'u.id',
  role: 'u.role',
  email: 'u.email',
  name: 'u.name',
  phone: 'u.phone',
  customerCode: 'u.customer_code',
  language: 'u.language',
  createdAt: 'u.created_at',
});

export const PROFILE_FIELDS: Record<keyof ProfileRecord, string> = {
  user: USER,
  business: `(select ${BUSINESS} from businesses b where b.owner_id = u.id)`,
};

export function customerNamedBy(column: string): string {
  const name = jsonOf<CustomerName>({ id: 'u.id', name: 'u.name' });
  return `(select ${name} from users u where u.id = ${column})`;
}

const FIND_PROFILE = `select ${jsonOf(PROFILE_FIELDS)} from users u
  where u.id = :id and not u.deleted`;
const LOCK = `select ${USER} from users u where u.id = :id and not u.deleted for no key update`;

export class UserQueries extends Queries {
  /** The id of the address's user, which is `id` if there was none. */
  findOrCreate(user: { id: string; email: string; createdAt: Date }): Promise<string> {
    return this.one(
      `insert into users (id, email, created_at) values (:id, :email, :createdAt)
       on conflict (email) do update set role = users.role returning id`,
      user,
    );
  }

  findProfile(id: string): Promise<ProfileRecord | undefined> {
    return this.first(FIND_PROFILE, { id });
  }

  /** Holds off all other work on the user's profile, stays and activations. */
  lock(id: string): Promise<UserRecord | undefined> {
    return this.first(LOCK, { id });
  }

  /** Takes the same lock by customer code, and returns the customer's id. */
  lockByCode(code: string): Promise<string | undefined> {
    return this.first('select id from users where customer_code = :code for no key update', {
      code,
    });
  }

  async update(id: string, { customerCode, ...changes }: UserChanges): Promise<void> {
    const searchName = changes.name ? foldText(changes.name) : undefined;
    await this.knex('users')
      .where({ id })
      .update({ id, ...changes, customer_code: customerCode, search_name: searchName });
  }

  async anonymise(id: string): Promise<void> {
    await this.knex('users').where({ id }).update({
      deleted: true,
      email: null,
      name: null,
      search_name: '',
      phone: null,
      customer_code: null,
    });
  }
}
