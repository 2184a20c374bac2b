import { emailChange } from '../sessions';
import { inviteStaff } from '../staff';

const invitationOf = async ({ town, shop }) => ({
  by: shop,
  id: (await inviteStaff(town, shop)).id,
});

export const accountSamples = {
  requestSignInCode: ({ town }) => ({ body: { email: town.newEmail(), language: 'it' } }),
  async signIn({ town }) {
    const email = town.newEmail();
    return { body: { email, code: await town.requestCode(email) } };
  },
  refreshTokens: ({ guest }) => ({ body: { refreshToken: guest.refreshToken } }),
  signOut: ({ guest }) => ({ by: guest }),
  createProfile: async ({ town }) => ({
    by: await town.signIn(),
    body: { role: 'customer', name: 'Jo', phone: '+393331234567' },
  }),
  getProfile: ({ guest }) => ({ by: guest }),
  updateProfile: ({ guest }) => ({
    by: guest,
    body: { name: 'Anna K', phone: '+393331234567', language: 'it' },
  }),
  deleteAccount: ({ guest }) => ({ by: guest }),
  listSessions: ({ guest }) => ({ by: guest }),
  async endSession({ town, guest }) {
    const otherPhone = await town.signIn(guest.email);
    return { by: guest, id: (await otherPhone.read('/auth/sessions')).items[0].id };
  },
  endOtherSessions: ({ guest }) => ({ by: guest }),
  changeEmail: async ({ town, guest }) => ({ by: guest, body: await emailChange(town, guest) }),

  listStaff: async (scene) => ({ by: (await invitationOf(scene)).by }),
  getStaffMember: invitationOf,
  inviteStaff: ({ town, shop }) => ({ by: shop, body: { email: town.newEmail(), name: 'Marco' } }),
  resendStaffInvitation: invitationOf,
  removeStaff: invitationOf,
  async listStaffInvitations({ town, shop }) {
    return { by: await town.signIn((await inviteStaff(town, shop)).email) };
  },
  async joinStaff({ town, shop }) {
    const { id, email } = await inviteStaff(town, shop);
    return { by: await town.signIn(email), id };
  },
};
