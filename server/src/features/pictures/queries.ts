import type { PictureKind } from '@ospiva/contract';

import { Queries } from '../../db/queries';

export class PictureQueries extends Queries {
  /** Sets or, given null, removes a business's logo or cover. */
  async replace(
    businessId: string,
    kind: PictureKind,
    picture: { id: string; image: Buffer } | null,
  ): Promise<void> {
    await this.knex('pictures').where({ business_id: businessId, kind }).delete();
    if (picture) await this.knex('pictures').insert({ business_id: businessId, kind, ...picture });
    await this.knex('businesses')
      .where({ id: businessId })
      .update(`${kind}_id`, picture?.id ?? null);
  }

  async findImage(kind: PictureKind, id: string): Promise<Buffer | undefined> {
    return (await this.knex('pictures').where({ id, kind }).first('image'))?.image;
  }
}
