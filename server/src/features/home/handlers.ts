import { accommodationHome, customerHome, merchantHome } from './service';
import type { BusinessContext } from '../../context';
import type { Handlers } from '../../http/handler';

export const homeHandlers = {
  getHome(context) {
    if (!context.business) return customerHome(context);
    const businessHome = context.business.type === 'merchant' ? merchantHome : accommodationHome;
    return businessHome(context as BusinessContext);
  },
} satisfies Partial<Handlers>;
