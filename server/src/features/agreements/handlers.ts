import { inviteMerchant, resendInvitation } from './invitations';
import { presentAgreement, presentAgreementDetail } from './present';
import { listAgreements, moveAgreement } from './service';
import { orNotFound } from '../../errors';
import type { Handlers } from '../../http/handler';
import { mapPage } from '../../paging';

export const agreementHandlers = {
  async listAgreements(context, { query }) {
    const [page, counts] = await listAgreements(context, query);
    const settings = await context.db.settings.get();
    return { ...mapPage(page, (each) => presentAgreement(context, each, settings)), counts };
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
} satisfies Partial<Handlers>;
