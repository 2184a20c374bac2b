import dayjs from 'dayjs';

export function addMonths(month: string, count: number): string {
  return dayjs(month).add(count, 'month').format('YYYY-MM');
}

/** Newest first, with both ends. */
export function monthsBetween(first: string, last: string): string[] {
  const length = dayjs(last).diff(first, 'month') + 1;
  return Array.from({ length }, (_, index) => addMonths(last, -index));
}
