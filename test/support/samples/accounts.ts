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
};
