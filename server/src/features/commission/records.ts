/** The vouchers that a merchant registered in one month at one rate. */
export interface RateTotal {
  month: string;
  rateCents: number;
  voucherCount: number;
}
