import { Queries } from '../../db/queries';

export class SuspensionQueries extends Queries {
  async keepAddress(emailHash: string, businessId: string): Promise<void> {
    await this.knex('suspended_addresses')
      .insert({ email_hash: emailHash, business_id: businessId })
      .onConflict()
      .ignore();
  }

  /** Forgets this address, and any other that this business's owner had. */
  async forgetAddresses(emailHash: string, businessId: string): Promise<void> {
    await this.knex('suspended_addresses')
      .where({ email_hash: emailHash })
      .orWhere({ business_id: businessId })
      .delete();
  }

  /** Whether the address was given up by the owner of a business that has not been restored. */
  async isSuspended(emailHash: string): Promise<boolean> {
    const row = await this.knex('suspended_addresses')
      .join('businesses', 'businesses.id', 'business_id')
      .where({ email_hash: emailHash, active: false })
      .first('business_id');
    return row !== undefined;
  }

  async suspendBusinessOf(ownerId: string): Promise<void> {
    await this.knex('businesses').where({ owner_id: ownerId }).update({ active: false });
  }
}
