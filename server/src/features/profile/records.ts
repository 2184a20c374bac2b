import type { Language, Role } from '@ospiva/contract';

import type { BusinessRecord } from '../businesses/records';

export interface UserRecord {
  id: string;
  /** Null until the first profile is saved. */
  role: Role | null;
  isStaff: boolean;
  email: string;
  name: string | null;
  phone: string | null;
  customerCode: string | null;
  language: Language;
  createdAt: string;
}

export type UserChanges = Partial<
  Omit<UserRecord, 'id' | 'isStaff' | 'email' | 'createdAt'> & { employerId: string }
>;

export interface ProfileRecord {
  user: UserRecord;
  /** The business that they own or work for. */
  business: BusinessRecord | null;
}

/** A user as another record names them. */
export interface UserLabelRecord extends Pick<UserRecord, 'id' | 'name' | 'isStaff'> {
  deleted: boolean;
}
