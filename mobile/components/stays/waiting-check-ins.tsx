import type { ReactNode } from 'react';

export function WaitingCheckIns(): ReactNode {
  return null;
}
