import type { ReplyOf } from '@ospiva/contract';

import { presentUser } from '../profile/present';
import type { Admission } from './records';

export function presentSignIn({ tokens, profile }: Admission): ReplyOf<'signIn'> {
  return { ...tokens, user: profile.user.role ? presentUser(profile) : null };
}
