import { can } from '@ospiva/contract';

import { accommodationHome, customerHome, merchantHome, merchantStaffHome } from './service';
import type { BusinessContext } from '../../context';
import type { Handlers } from '../../http/handler';

export const homeHandlers = {
  getHome(context) {
    if (!context.business) return customerHome(context);
    const member = context as BusinessContext;
    if (member.business.type === 'accommodation') return accommodationHome(member);
    return can(member.user, 'viewCommission') ? merchantHome(member) : merchantStaffHome(member);
  },
} satisfies Partial<Handlers>;
