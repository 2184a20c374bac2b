import { Queries } from '../../db/queries';

export class LogoQueries extends Queries {
  /** Sets or, given null, removes a business's logo. */
  async replace(businessId: string, logo: { id: string; image: Buffer } | null): Promise<void> {
    await this.knex('logos').where({ business_id: businessId }).delete();
    if (logo) await this.knex('logos').insert({ ...logo, business_id: businessId });
    await this.knex('businesses')
      .where({ id: businessId })
      .update({ logo_id: logo?.id ?? null });
  }

  async findImage(id: string): Promise<Buffer | undefined> {
    return (await this.knex('logos').where({ id }).first('image'))?.image;
  }
}
