import { listInvitable, listTowns } from './invitable';
import { inviteMerchant, resendInvitation } from './invitations';
import { agreementPresenter, presentAgreementDetail } from './present';
import { listAgreements, moveAgreement } from './service';
import { orNotFound } from '../../errors';
import type { Handlers } from '../../http/handler';
import { mapPage } from '../../paging';
import { presentBusiness } from '../businesses/present';
import { findWelcomeUrls } from '../welcome/service';

export const agreementHandlers = {
  async listAgreements(context, { query }) {
    const { items, nextCursor, counts, currency } = await listAgreements(context, query);
    const present = agreementPresenter(context, currency);
    return { items: items.map(({ agreement }) => present(agreement)), nextCursor, counts };
  },

  async getAgreement(context, { params }) {
    const agreement = await context.db.agreements.find(params.id, context.business);
    return presentAgreementDetail(context, orNotFound(agreement));
  },

  inviteMerchant: async (context, { body }) =>
    presentAgreementDetail(context, await inviteMerchant(context, body)),

  moveAgreement: async (context, { params, body }) =>
    presentAgreementDetail(context, await moveAgreement(context, params.id, body)),

  resendInvitation: async (context, { params }) =>
    presentAgreementDetail(context, await resendInvitation(context, params.id)),

  listInvitableMerchants: async (context, { query }) =>
    mapPage(await listInvitable(context, query), (merchant) => presentBusiness(context, merchant)),

  listMerchantTowns: async (context) => ({ items: await listTowns(context), nextCursor: null }),

  getWelcomePage: findWelcomeUrls,
} satisfies Partial<Handlers>;
