import { presentDeletedProfile, presentProfile } from './present';
import { createProfile, deleteAccount, updateProfile } from './service';
import type { Handlers } from '../../http/handler';

export const profileHandlers = {
  createProfile: async (context, { body }) =>
    presentProfile(context, await createProfile(context, body)),

  getProfile: async (context) => presentProfile(context, context),

  updateProfile: async (context, { body }) =>
    presentProfile(context, await updateProfile(context, body)),

  async deleteAccount(context) {
    await deleteAccount(context);
    return presentDeletedProfile(context);
  },
} satisfies Partial<Handlers>;
