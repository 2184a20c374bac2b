import { BUSINESS_ROLES, ROLES, type BusinessRole, type Role } from './vocabulary';

interface Grant {
  /** Customers and business owners, by role. `null` is an account that has no profile yet. */
  roles: readonly (Role | null)[];
  /** Staff, by their business's role. They get nothing that is not granted here. */
  staff?: readonly BusinessRole[];
}

/** Each route names one of these. The app asks the same table what to draw. */
export const PERMISSIONS = {
  useSession: { roles: [null, ...ROLES], staff: BUSINESS_ROLES },
  manageAccount: { roles: ROLES, staff: BUSINESS_ROLES },
  editProfile: { roles: ROLES },
  joinStaff: { roles: [null] },
  viewHome: { roles: ROLES, staff: BUSINESS_ROLES },
  browseDirectory: { roles: ROLES, staff: BUSINESS_ROLES },
  useVouchers: { roles: ['customer'] },
  manageStays: { roles: ['accommodation'], staff: ['accommodation'] },
  viewCustomers: { roles: BUSINESS_ROLES, staff: ['accommodation'] },
  registerSales: { roles: ['merchant'], staff: ['merchant'] },
  /** Past guests, every till's sales, and who made each stay and sale. */
  viewHistory: { roles: BUSINESS_ROLES },
  viewCommission: { roles: ['merchant'] },
  manageAgreements: { roles: BUSINESS_ROLES },
  inviteMerchants: { roles: ['accommodation'] },
  welcomeGuests: { roles: ['accommodation'] },
  editBusiness: { roles: BUSINESS_ROLES },
  closeBusiness: { roles: BUSINESS_ROLES },
  manageStaff: { roles: BUSINESS_ROLES },
  manageBilling: { roles: ['merchant'] },
} as const satisfies Record<string, Grant>;

export type Permission = keyof typeof PERMISSIONS;

export function can(
  user: { role: Role | null; isStaff: boolean },
  permission: Permission,
): boolean {
  const { roles, staff = [] }: Grant = PERMISSIONS[permission];
  return (user.isStaff ? staff : roles).some((role) => role === user.role);
}
