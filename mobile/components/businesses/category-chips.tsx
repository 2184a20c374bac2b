import { CATEGORIES, type Category } from '@ospiva/contract';
import type { ReactNode } from 'react';

import { Chip } from '@/components/ui';
import { useFormat } from '@/i18n/format';

interface Props {
  value: Category | undefined;
  onPress(category: Category): void;
}

export function CategoryChips({ value, onPress }: Props): ReactNode {
  const format = useFormat();
  return CATEGORIES.map((category) => (
    <Chip
      key={category}
      role="radio"
      icon={category === 'shop' ? 'bag' : category}
      label={format.kind({ category })}
      selected={category === value}
      onPress={() => onPress(category)}
    />
  ));
}
