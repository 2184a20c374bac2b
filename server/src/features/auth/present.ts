import type { ReplyOf } from '@ospiva/contract';

import type { Admission } from './records';
import { presentUser } from '../profile/present';

export function presentSignIn({ tokens, profile }: Admission): ReplyOf<'signIn'> {
  return { ...tokens, user: profile.user.role ? presentUser(profile) : null };
}
