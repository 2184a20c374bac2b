import type { ErrorTable } from './table';

export const officeErrors = {} as const satisfies ErrorTable;
