import { deleteAccount } from './deletion';
import { changeEmail } from './email-change';
import { presentDeletedProfile, presentProfile } from './present';
import { createProfile, updateProfile } from './service';
import type { Handlers } from '../../http/handler';

export const profileHandlers = {
  createProfile: async (context, { body }) =>
    presentProfile(context, await createProfile(context, body)),

  getProfile: async (context) => presentProfile(context, context),

  updateProfile: async (context, { body }) =>
    presentProfile(context, await updateProfile(context, body)),

  changeEmail: async (context, { body }, { ip = '' }) =>
    presentProfile(context, await changeEmail(context, body, ip)),

  async deleteAccount(context) {
    await deleteAccount(context, context.user.id);
    return presentDeletedProfile(context);
  },
} satisfies Partial<Handlers>;
