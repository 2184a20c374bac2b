import { formatPhone, type Listing } from '@ospiva/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BusinessPortrait } from '@/components/businesses/business-portrait';
import { ContactActions } from '@/components/businesses/directions';
import { ReportButton } from '@/components/support/report-button';
import {
  Card,
  Column,
  DiscountTag,
  Footer,
  HeroFigure,
  IconLine,
  LoadedBody,
  Notice,
  Row,
  Screen,
  SectionTitle,
  Text,
} from '@/components/ui';
import { ActivationBar } from '@/components/vouchers/activation-bar';
import type { EveryoneRoutes, ScreenProps } from '@/navigation/routes';
import { useBusiness } from '@/store/directory';
import { useKnownHome } from '@/store/home';
import { useUser } from '@/store/runtime';

function Offer({ listing }: { listing: Listing }): ReactNode {
  const { t } = useTranslation();
  const { discountPercent: percent, conditions, activationRefusal } = listing;
  if (percent === null) return null;

  const label = t('business.offer');
  const note = conditions ?? t('business.offerHint');
  if (!activationRefusal) {
    return <HeroFigure label={label} figure={t('common.percentOff', { percent })} note={note} />;
  }
  return (
    <Card>
      <Row>
        <Column fill>
          <Text variant="strong">{label}</Text>
          <Text variant="detail" ink="neutral">
            {note}
          </Text>
        </Column>
        <DiscountTag percent={percent} unavailable />
      </Row>
    </Card>
  );
}

function HoursAndContact({ listing }: { listing: Listing }): ReactNode {
  const { t } = useTranslation();
  const { openingHours, phone, website } = listing;
  if (!(openingHours ?? phone ?? website)) return null;
  return (
    <>
      <SectionTitle>{t('business.contact')}</SectionTitle>
      <Card>
        {openingHours && (
          <IconLine icon="hours" ink="plain">
            {openingHours}
          </IconLine>
        )}
        {phone && (
          <IconLine icon="phone" ink="plain">
            {formatPhone(phone)}
          </IconLine>
        )}
        {website && (
          <IconLine icon="website" ink="plain" numberOfLines={1}>
            {website.replace(/^https?:\/\//, '')}
          </IconLine>
        )}
      </Card>
    </>
  );
}

function Details({ listing }: { listing: Listing }): ReactNode {
  const { t } = useTranslation();
  const isOwn = useKnownHome()?.business?.id === listing.id;
  const { id, active, activationRefusal, description } = listing;
  return (
    <>
      <BusinessPortrait business={listing} />
      {!active && !activationRefusal && (
        <Notice tone="warning" icon="alert" title={t('business.unavailable')} />
      )}
      <Offer listing={listing} />
      <ContactActions business={listing} />
      {description !== '' && (
        <>
          <SectionTitle>{t('business.about')}</SectionTitle>
          <Text selectable>{description}</Text>
        </>
      )}
      <HoursAndContact listing={listing} />
      {!isOwn && <ReportButton businessId={id} />}
    </>
  );
}

export function BusinessScreen({ route }: ScreenProps<EveryoneRoutes, 'Business'>): ReactNode {
  const { t } = useTranslation();
  const { role } = useUser();
  const query = useBusiness(route.params);
  return (
    <Screen title={query.data ? t(`roles.${query.data.type}.name`) : t('directory.title')}>
      <LoadedBody query={query}>{(listing) => <Details listing={listing} />}</LoadedBody>
      {role === 'customer' && query.data?.type === 'merchant' && (
        <Footer>
          <ActivationBar merchant={query.data} />
        </Footer>
      )}
    </Screen>
  );
}
