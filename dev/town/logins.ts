import type { Role } from '@ospiva/contract';

export const LOGINS: Record<Role, { title: string; name: string; email: string }> = {
  customer: { title: 'Guest', name: 'Anna Keller', email: 'guest@example.com' },
  accommodation: { title: 'Host', name: 'B&B Il Glicine', email: 'host@example.com' },
  merchant: { title: 'Merchant', name: 'Trattoria del Ponte', email: 'merchant@example.com' },
};
