export const LOGINS = {
  customer: { title: 'Guest', name: 'Anna Keller', email: 'guest@example.com' },
  accommodation: { title: 'Host', name: 'B&B Il Glicine', email: 'host@example.com' },
  merchant: { title: 'Merchant', name: 'Trattoria del Ponte', email: 'merchant@example.com' },
  receptionist: { title: 'Receptionist', name: 'Elena Bianchi', email: 'reception@example.com' },
  waiter: { title: 'Waiter', name: 'Paolo Greco', email: 'waiter@example.com' },
};

export const ADMINISTRATOR_EMAIL = 'office@example.com';
