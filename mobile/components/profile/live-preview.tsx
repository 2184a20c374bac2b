import { merchantForm, type Business, type BusinessRole } from '@ospiva/contract';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ListingCard } from '@/components/businesses/listing-card';
import { IconLine, Labelled, Text } from '@/components/ui';

import type { BusinessFormState } from './business-entries';

interface Props extends Pick<Business, 'coverUrl' | 'logoUrl'> {
  type: BusinessRole;
  form: BusinessFormState;
}

/** The listing as guests will see it, redrawn as the form is filled in. */
export function LivePreview({ type, form, ...pictures }: Props): ReactNode {
  const { t } = useTranslation();
  const entries = useWatch({ control: form.control });
  const [description, hours, conditions] = [
    entries.description,
    entries.openingHours,
    entries.conditions,
  ].map((text) => text?.trim() || null);
  const listing = {
    ...pictures,
    name: entries.name?.trim() || t('listing.unnamed'),
    city: entries.city?.trim() ?? '',
    category: type === 'merchant' ? (entries.category ?? 'shop') : null,
    discountPercent:
      merchantForm.shape.discountPercent.safeParse(entries.discountPercent).data ?? null,
    closedUntil: entries.closedUntil ?? null,
    verified: false,
    canActivate: true,
  };
  return (
    <Labelled label={t('listing.livePreview')}>
      <ListingCard layout="tile" listing={listing}>
        {description && (
          <Text variant="detail" numberOfLines={2}>
            {description}
          </Text>
        )}
        {hours && <IconLine icon="hours">{hours}</IconLine>}
        {conditions && <IconLine icon="info">{conditions}</IconLine>}
      </ListingCard>
    </Labelled>
  );
}
