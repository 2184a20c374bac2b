import { CATEGORIES, type Category } from '@ospiva/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui';

interface Props {
  value: Category | undefined;
  onPress(category: Category): void;
}

export function CategoryChips({ value, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  return CATEGORIES.map((category) => (
    <Chip
      key={category}
      role="radio"
      icon={category === 'shop' ? 'bag' : category}
      label={t(`categories.${category}`)}
      selected={category === value}
      onPress={() => onPress(category)}
    />
  ));
}
