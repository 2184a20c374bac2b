import type { BillingDetails, BillingRecord } from './records';
import { Queries } from '../../db/queries';
import type { BillingRow } from '../../db/tables/commission';

export function toBilling(row: BillingRow): BillingRecord {
  return {
    legalName: row.legal_name,
    taxNumber: row.tax_number,
    address: row.address,
    postcode: row.postcode,
    city: row.city,
    country: row.country,
    email: row.email,
    eInvoiceAddress: row.e_invoice_address,
  };
}

export class BillingQueries extends Queries {
  async find(merchantId: string): Promise<BillingRecord | undefined> {
    const row = await this.knex('billing_details').where({ merchant_id: merchantId }).first();
    return row && toBilling(row);
  }

  async save(merchantId: string, details: BillingDetails): Promise<void> {
    const row: BillingRow = {
      merchant_id: merchantId,
      legal_name: details.legalName,
      tax_number: details.taxNumber,
      address: details.address,
      postcode: details.postcode,
      city: details.city,
      country: details.country,
      email: details.email,
      e_invoice_address: details.eInvoiceAddress,
    };
    await this.knex('billing_details').insert(row).onConflict('merchant_id').merge();
  }

  async delete(merchantId: string): Promise<void> {
    await this.knex('billing_details').where({ merchant_id: merchantId }).delete();
  }
}
