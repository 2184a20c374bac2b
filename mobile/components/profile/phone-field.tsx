import { formatPhone, phoneCountry, readPhone } from '@ospiva/contract';
import { getLocales } from 'expo-localization';
import type { ComponentProps, ReactNode } from 'react';
import { useWatch, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormField } from '@/components/ui';
import { useCountries } from '@/store/commission';

/** The country that a number typed without a country code is taken to be of. */
export const phoneRegion = (): string | null => getLocales()[0].regionCode;

/** Shows the number as it will be saved, since the phone's region may not be the number's. */
export function PhoneField<Typed extends FieldValues, Clean>(
  props: ComponentProps<typeof FormField<Typed, Clean>>,
): ReactNode {
  const { t } = useTranslation();
  const typed: string = useWatch({ control: props.form.control, name: props.name }) ?? '';
  const { value } = readPhone(typed, phoneRegion());
  const isAssumed = value !== readPhone(typed).value;
  const code = value && phoneCountry(value);
  const country = useCountries().data?.items.find((each) => each.code === code)?.name ?? code;
  const hint = value
    ? t(isAssumed ? 'phoneField.assumed' : 'phoneField.full', {
        number: formatPhone(value),
        country: country ?? t('phoneField.international'),
      })
    : t('phoneField.hint');
  return <FormField inputMode="tel" autoComplete="tel" hint={hint} {...props} />;
}
