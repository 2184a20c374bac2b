import type { RouteGroup } from './route';

export const staffRoutes = {} as const satisfies RouteGroup;
