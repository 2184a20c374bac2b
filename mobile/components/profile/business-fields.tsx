import type { BusinessRole, merchantForm } from '@ospiva/contract';
import type { ReactNode } from 'react';
import { useFormState, useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import type { z } from 'zod';

import { CategoryChips } from '@/components/businesses/category-chips';
import { FormField, Labelled, Row } from '@/components/ui';
import type { LogoDraft } from '@/store/logo';

import { LogoField } from './logo-field';
import { PositionField } from './position-field';
import { TimeZoneField } from './time-zone-field';

/** An accommodation's form is a merchant's without the category and the discount. */
export type BusinessEntries = z.input<typeof merchantForm>;
export type BusinessValues = z.output<typeof merchantForm>;

const AS_IF_TYPED = { shouldDirty: true, shouldValidate: true };

interface Props {
  type: BusinessRole;
  form: UseFormReturn<BusinessEntries, unknown, BusinessValues>;
  logo: LogoDraft;
}

export function BusinessFields({ type, form, logo }: Props): ReactNode {
  const { t } = useTranslation();
  const { name = '', category, lat, lng, timeZone = '' } = useWatch({ control: form.control });
  const { errors } = useFormState({ control: form.control });
  const isMerchant = type === 'merchant';

  return (
    <>
      <LogoField logo={logo} name={name} />
      <FormField
        form={form}
        name="name"
        next={isMerchant ? 'discountPercent' : 'address'}
        label={t('business.name')}
        autoComplete="organization"
        autoCapitalize="words"
        autoCorrect={false}
      />
      {isMerchant && (
        <>
          <Labelled label={t('business.category')} error={errors.category?.message}>
            <Row gap="sm" wrap role="radiogroup" aria-label={t('business.category')}>
              <CategoryChips
                value={category}
                onPress={(chosen) => form.setValue('category', chosen, AS_IF_TYPED)}
              />
            </Row>
          </Labelled>
          <FormField
            form={form}
            name="discountPercent"
            next="address"
            label={t('business.discount')}
            hint={t('business.discountHint')}
            inputMode="numeric"
          />
        </>
      )}
      <FormField
        form={form}
        name="address"
        next="city"
        label={t('business.address')}
        autoComplete="street-address"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FormField
        form={form}
        name="city"
        next="description"
        label={t('business.city')}
        textContentType="addressCity"
        autoComplete={Platform.select({ android: 'postal-address-locality' })}
        autoCapitalize="words"
      />
      <FormField
        form={form}
        name="description"
        label={t('business.description')}
        hint={t(`business.descriptionHint.${type}`)}
        multiline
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
