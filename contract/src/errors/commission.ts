import type { ErrorTable } from './table';

export const commissionErrors = {} as const satisfies ErrorTable;
