import type { Business } from '@ospiva/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuRow, ProgressBar, SectionTitle } from '@/components/ui';
import { useStack, type EveryoneRoutes } from '@/navigation/routes';

/** What makes a listing complete, most useful first. */
const EXTRAS = [
  { name: 'cover', icon: 'camera', field: 'coverUrl' },
  { name: 'position', icon: 'place', field: 'lat' },
  { name: 'description', icon: 'edit', field: 'description' },
  { name: 'phone', icon: 'phone', field: 'phone' },
  { name: 'hours', icon: 'hours', field: 'openingHours' },
  { name: 'logo', icon: 'picture', field: 'logoUrl' },
] as const;
const PROMPTS = 2;

/** The way to the owner's own page, and prompts for the next things that it lacks. */
export function ListingPreview({ business }: { business: Business }): ReactNode {
  const { t } = useTranslation();
  const navigation = useStack<EveryoneRoutes>();
  const missing = EXTRAS.filter(({ field }) => (business[field] ?? '') === '');
  const progress = { value: EXTRAS.length - missing.length, total: EXTRAS.length };
  return (
    <>
      <SectionTitle>{t('listing.title')}</SectionTitle>
      <MenuRow
        icon="preview"
        title={t(`listing.preview.${business.type}`)}
        onPress={() => navigation.navigate('Business', { id: business.id })}
      />
      {missing.length > 0 && <ProgressBar label={t('listing.progress', progress)} {...progress} />}
      {missing.slice(0, PROMPTS).map(({ name, icon }) => (
        <MenuRow
          key={name}
          icon={icon}
          tone="warning"
          title={t(`listing.missing.${name}.title`)}
          detail={t(`listing.missing.${name}.detail`)}
          onPress={() => navigation.navigate('EditProfile')}
        />
      ))}
    </>
  );
}
