import { defineWrite } from './define-write';
import { useWrite, type Write } from './use-write';

const reportBusiness = defineWrite({
  route: 'reportBusiness',
  changes: [],
  readResult: async (_api, id) => ({ id }),
});

/** `subject` is the id of the business or the invitation that is being reported. */
export function useReport(subject: string): Write<'reportBusiness'> {
  return useWrite(reportBusiness, { subject });
}
