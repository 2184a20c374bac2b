import type { MemberLabel } from '@ospiva/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FactRow } from '@/components/ui';

/** Who made a check-in or a sale, where the reader may know that. */
export function MadeBy({
  label,
  author,
}: {
  label: string;
  author: MemberLabel | null;
}): ReactNode {
  const { t } = useTranslation();
  if (!author) return null;
  const { name, position } = author;
  return <FactRow label={label} value={position === 'staff' ? name : t(`madeBy.${position}`)} />;
}
