export const agreementSamples = {
  listAgreements: ({ host }) => ({ by: host }),
  getAgreement: ({ host, agreement }) => ({ by: host, id: agreement.id }),
  inviteMerchant: async ({ town, host }) => ({
    by: host,
    body: { merchantId: (await town.merchant()).id, message: 'Hello' },
  }),
  moveAgreement: async ({ town, shop }) => ({
    by: shop,
    id: (await town.invite(await town.host(), shop)).id,
    body: { status: 'active' },
  }),
  resendInvitation: async ({ town, host }) => ({
    by: host,
    id: (await town.invite(host, await town.merchant())).id,
  }),
  listInvitableMerchants: ({ host }) => ({ by: host }),
  listMerchantTowns: ({ host }) => ({ by: host }),
  getWelcomePage: ({ host }) => ({ by: host }),
};
