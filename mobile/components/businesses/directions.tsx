import type { Business, BusinessSummary } from '@ospiva/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Notice, QuickAction, QuickActions } from '@/components/ui';
import { useOpenLink } from '@/hooks/use-open-link';
import { directionsUrl } from '@/utils/directions';

export function NoAppNotice(): ReactNode {
  const { t } = useTranslation();
  return <Notice urgent tone="failure" icon="alert" title={t('business.cannotOpen')} />;
}

/** Opens the way to a business in the phone's own maps app. */
export function Directions({ business }: { business: BusinessSummary }): ReactNode {
  const { t } = useTranslation();
  const { open, failed } = useOpenLink();
  if (business.closed) return null;
  return (
    <>
      <Button
        variant="outline"
        icon="directions"
        label={t('business.directions')}
        onPress={() => open(directionsUrl(business))}
      />
      {failed && <NoAppNotice />}
    </>
  );
}

/** Directions, and Call and Website where the business has given them. */
export function ContactActions({ business }: { business: Business }): ReactNode {
  const { t } = useTranslation();
  const { open, failed } = useOpenLink();
  const links = [
    { icon: 'directions', label: t('business.directions'), url: directionsUrl(business) },
    { icon: 'phone', label: t('business.call'), url: business.phone && `tel:${business.phone}` },
    { icon: 'website', label: t('business.website'), url: business.website },
  ] as const;
  return (
    <>
      <QuickActions>
        {links.map(
          ({ url, ...action }) =>
            url && (
              <QuickAction key={action.icon} role="link" onPress={() => open(url)} {...action} />
            ),
        )}
      </QuickActions>
      {failed && <NoAppNotice />}
    </>
  );
}
