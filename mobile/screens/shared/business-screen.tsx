import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BusinessPortrait } from '@/components/businesses/business-portrait';
import { Footer, HeroFigure, LoadedBody, Screen, SectionTitle, Text } from '@/components/ui';
import { ActivationBar } from '@/components/vouchers/activation-bar';
import type { EveryoneRoutes, ScreenProps } from '@/navigation/routes';
import { useRead } from '@/store/reads';
import { useUser } from '@/store/runtime';

export function BusinessScreen({ route }: ScreenProps<EveryoneRoutes, 'Business'>): ReactNode {
  const { t } = useTranslation();
  const { role } = useUser();
  const query = useRead('getBusiness', { params: route.params });
  return (
    <Screen title={query.data ? t(`roles.${query.data.type}.name`) : t('directory.title')}>
      <LoadedBody query={query}>
        {(business) => (
          <>
            <BusinessPortrait business={business} />
            {business.discountPercent !== null && (
              <HeroFigure
                label={t('business.offer')}
                figure={t('common.percentOff', { percent: business.discountPercent })}
                note={t('business.offerHint')}
              />
            )}
            {business.description !== '' && (
              <>
                <SectionTitle>{t('business.about')}</SectionTitle>
                <Text>{business.description}</Text>
              </>
            )}
          </>
        )}
      </LoadedBody>
      {role === 'customer' && query.data?.type === 'merchant' && (
        <Footer>
          <ActivationBar merchant={query.data} />
        </Footer>
      )}
    </Screen>
  );
}
