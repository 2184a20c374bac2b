import { billingForm, displayEmail, type Billing, type Business } from '@ospiva/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CountryField, guessCountry } from '@/components/commission/country-field';
import {
  AwaitingBody,
  Body,
  Footer,
  FormField,
  IconLine,
  Screen,
  toast,
  WriteButton,
} from '@/components/ui';
import { useLeaveGuard } from '@/hooks/use-leave-guard';
import { useWriteForm } from '@/hooks/use-write-form';
import { useBilling, useSaveBilling } from '@/store/commission';
import { useHome } from '@/store/home';
import { useUser } from '@/store/runtime';

function BillingForm({ business, saved }: { business: Business; saved: Billing }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useUser();
  const write = useSaveBilling();
  const { form, submit, state, dirty } = useWriteForm({
    schema: billingForm,
    // Most businesses are billed where they trade.
    defaultValues: {
      legalName: saved.legalName ?? '',
      country: saved.country ?? guessCountry(business.timeZone),
      taxNumber: saved.taxNumber ?? '',
      address: saved.address ?? business.address,
      postcode: saved.postcode ?? '',
      city: saved.city ?? business.city,
      email: displayEmail(saved.email ?? user.email),
      eInvoiceAddress: saved.eInvoiceAddress ?? '',
    },
    write,
    send: (body) => write.send({ params: { id: business.id }, body }),
    onSaved() {
      toast(t('billing.saved'));
      navigation.goBack();
    },
  });
  useLeaveGuard(dirty, state);
  const { field: country, fieldState } = useController({ control: form.control, name: 'country' });
  const words = { form, autoCapitalize: 'words' } as const;
  const code = { form, autoCapitalize: 'characters', autoCorrect: false } as const;
  const email = { form, autoCapitalize: 'none', autoCorrect: false, inputMode: 'email' } as const;

  return (
    <>
      <Body>
        <IconLine icon="privacy">{t('billing.privacy')}</IconLine>
        <FormField {...words} name="legalName" next="taxNumber" label={t('billing.legalName')} />
        <CountryField
          value={country.value}
          onChange={country.onChange}
          error={fieldState.error?.message}
        />
        <FormField {...code} name="taxNumber" next="address" label={t('billing.taxNumber')} />
        <FormField
          {...words}
          name="address"
          next="postcode"
          label={t('billing.address')}
          autoComplete="street-address"
        />
        <FormField
          {...code}
          name="postcode"
          next="city"
          label={t('billing.postcode')}
          autoComplete="postal-code"
        />
        <FormField {...words} name="city" next="email" label={t('billing.city')} />
        <FormField
          {...email}
          name="email"
          next="eInvoiceAddress"
          label={t('billing.email')}
          hint={t('billing.emailHint')}
          autoComplete="email"
        />
        <FormField
          {...email}
          name="eInvoiceAddress"
          label={t('billing.eInvoiceAddress')}
          hint={t('billing.eInvoiceHint')}
          onSubmitEditing={submit}
        />
      </Body>
      <Footer>
        <WriteButton write={state} label={t('common.save')} onPress={submit} />
      </Footer>
    </>
  );
}

function SavedDetails({ business }: { business: Business }): ReactNode {
  const billing = useBilling(business.id);
  if (!billing.data) return <AwaitingBody source={billing} />;
  return <BillingForm business={business} saved={billing.data} />;
}

export function BillingScreen(): ReactNode {
  const { t } = useTranslation();
  const home = useHome<'merchant'>();
  return (
    <Screen title={t('billing.title')}>
      {home.data ? <SavedDetails business={home.data.business} /> : <AwaitingBody source={home} />}
    </Screen>
  );
}
