import type { Language, Role } from '@ospiva/contract';

import type { BusinessRecord } from '../businesses/records';

export interface UserRecord {
  id: string;
  /** Null until the first profile is saved. */
  role: Role | null;
  email: string;
  name: string | null;
  phone: string | null;
  customerCode: string | null;
  language: Language;
  createdAt: string;
}

export type UserChanges = Partial<Omit<UserRecord, 'id' | 'email' | 'createdAt'>>;

export interface ProfileRecord {
  user: UserRecord;
  business: BusinessRecord | null;
}

/** A customer as another record names them. The name is null once they are deleted. */
export type CustomerName = Pick<UserRecord, 'id' | 'name'>;
