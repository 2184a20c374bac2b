import type { Business } from '@ospiva/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BusinessHeading } from '@/components/businesses/business-heading';
import { Card, CardFoot, MenuRow, SectionTitle, Text } from '@/components/ui';
import { useStack, type EveryoneRoutes } from '@/navigation/routes';

const GAPS = [
  { name: 'logo', icon: 'picture', field: 'logoUrl' },
  { name: 'position', icon: 'place', field: 'lat' },
  { name: 'description', icon: 'edit', field: 'description' },
] as const;

/** The owner's own row in the directory, and a prompt for each thing that it lacks. */
export function ListingPreview({ business }: { business: Business }): ReactNode {
  const { t } = useTranslation();
  const navigation = useStack<EveryoneRoutes>();
  return (
    <>
      <SectionTitle>{t('profile.listing')}</SectionTitle>
      <Card onPress={() => navigation.navigate('Business', { id: business.id })}>
        <BusinessHeading business={business} />
        <CardFoot>
          <Text variant="label" ink="primary" centered>
            {t(`profile.preview.${business.type}`)}
          </Text>
        </CardFoot>
      </Card>
      {GAPS.filter(({ field }) => (business[field] ?? '') === '').map(({ name, icon }) => (
        <MenuRow
          key={name}
          icon={icon}
          tone="warning"
          title={t(`profile.missing.${name}.title`)}
          detail={t(`profile.missing.${name}.detail`)}
          onPress={() => navigation.navigate('EditProfile')}
        />
      ))}
    </>
  );
}
