import type { BusinessRole } from '@ospiva/contract';
import type { ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { FormField, SectionTitle } from '@/components/ui';

import { SHORT_NOTE, type BusinessFormState } from './business-entries';
import { CategoryField, ClosedUntilField, OfferFields } from './merchant-fields';
import { PhoneField } from './phone-field';
import { PositionField } from './position-field';
import { TimeZoneField } from './time-zone-field';

const AS_IF_TYPED = { shouldDirty: true, shouldValidate: true };

interface Props {
  type: BusinessRole;
  form: BusinessFormState;
  verified?: boolean;
}

function PlaceFields({ form, verified }: Props): ReactNode {
  const { t } = useTranslation();
  const [lat, lng, timeZone] = useWatch({
    control: form.control,
    name: ['lat', 'lng', 'timeZone'],
  });
  const { errors } = useFormState({ control: form.control });
  return (
    <>
      <SectionTitle>{t('listing.place')}</SectionTitle>
      <FormField
        form={form}
        name="address"
        next="city"
        label={t('business.address')}
        hint={verified ? t('listing.verifiedHint') : undefined}
        autoComplete="street-address"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FormField
        form={form}
        name="city"
        next="phone"
        label={t('business.city')}
        textContentType="addressCity"
        autoComplete={Platform.select({ android: 'postal-address-locality' })}
        autoCapitalize="words"
      />
      <PositionField
        lat={lat}
        lng={lng}
        onChange={(newLat, newLng) => {
          form.setValue('lng', newLng, { shouldDirty: true });
          form.setValue('lat', newLat, AS_IF_TYPED);
        }}
      />
      <TimeZoneField
        value={timeZone}
        error={errors.timeZone?.message}
        onChange={(zone) => form.setValue('timeZone', zone, AS_IF_TYPED)}
      />
    </>
  );
}

function ContactFields({ type, form }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <SectionTitle>{t('business.contact')}</SectionTitle>
      <PhoneField form={form} name="phone" next="website" label={t('listing.phone')} />
      <FormField
        form={form}
        name="website"
        next="openingHours"
        label={t('listing.website')}
        inputMode="url"
        autoComplete="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FormField
        form={form}
        name="openingHours"
        label={t('listing.hours')}
        hint={t(`listing.hoursHint.${type}`)}
        style={SHORT_NOTE}
        multiline
      />
      {type === 'merchant' && <ClosedUntilField form={form} />}
    </>
  );
}

export function ListingFields(props: Props): ReactNode {
  const { t } = useTranslation();
  const { type, form, verified } = props;
  const isMerchant = type === 'merchant';
  return (
    <>
      <FormField
        form={form}
        name="name"
        next="description"
        label={t('business.name')}
        hint={verified ? t('listing.verifiedHint') : undefined}
        autoComplete="organization"
        autoCapitalize="words"
        autoCorrect={false}
      />
      {isMerchant && <CategoryField form={form} />}
      <FormField
        form={form}
        name="description"
        label={t('business.description')}
        hint={t(`business.descriptionHint.${type}`)}
        multiline
      />
      {isMerchant && <OfferFields form={form} />}
      <PlaceFields {...props} />
      <ContactFields {...props} />
    </>
  );
}
