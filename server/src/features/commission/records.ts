export interface Owed {
  voucherCount: number;
  totalCents: number;
}

export interface MonthRecord extends Owed {
  month: string;
  /** One for each rate charged in the month, lowest first. */
  lines: (Owed & { rateCents: number })[];
}

export type RegistrationKey = [registeredAt: string, id: string];
