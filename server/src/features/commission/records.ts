/** A merchant's registrations in one month at one rate. */
export interface RateLine {
  month: string;
  rateCents: number;
  voucherCount: number;
  totalCents: number;
}

export interface MonthRecord extends Omit<RateLine, 'rateCents'> {
  lines: Omit<RateLine, 'month'>[];
}

export type RegistrationKey = [registeredAt: string, id: string];
