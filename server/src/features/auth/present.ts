import type { ReplyOf } from '@ospiva/contract';

import type { SignInResult } from './records';
import { presentUser } from '../profile/present';

export function presentSignIn({ tokens, profile }: SignInResult): ReplyOf<'signIn'> {
  return { ...tokens, user: profile.user.role ? presentUser(profile) : null };
}
