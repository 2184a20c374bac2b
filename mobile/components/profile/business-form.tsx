import {
  accommodationForm,
  merchantForm,
  type Business,
  type BusinessRole,
  type Profile,
} from '@ospiva/contract';
import { getCalendars } from 'expo-localization';
import { useRef, type ReactNode } from 'react';
import type { DefaultValues } from 'react-hook-form';

import { Body } from '@/components/ui';
import { useLeaveGuard } from '@/hooks/use-leave-guard';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useLogoDraft } from '@/store/logo';

import { BusinessFields, type BusinessEntries, type BusinessValues } from './business-fields';
import { LogoTransfer } from './logo-transfer';
import { SaveBar } from './save-bar';

function entriesOf(business: Partial<Business> = {}): DefaultValues<BusinessEntries> {
  const { name = '', address = '', city = '', description = '', lat = null, lng = null } = business;
  return {
    ...{ name, address, city, description, lat, lng },
    category: business.category ?? undefined,
    discountPercent: String(business.discountPercent ?? ''),
    timeZone: business.timeZone ?? getCalendars()[0].timeZone ?? '',
  };
}

interface Props {
  type: BusinessRole;
  business?: Business;
  /** Saves the fields. The logo then goes to the business that comes back. */
  save(values: BusinessValues): Promise<Profile>;
  onDone(profile: Profile): void;
}

export function BusinessForm({ type, business, save, onDone }: Props): ReactNode {
  const logo = useLogoDraft(business?.logoUrl ?? null);
  const withLogo = useRef(true);
  const { form, submit, failure, saving, saved, dirty } = useSchemaForm(
    (type === 'merchant' ? merchantForm : accommodationForm) as typeof merchantForm,
    entriesOf(business),
    async (values) => {
      const profile = await save(values);
      if (withLogo.current && profile.business) await logo.save(profile.business.id);
      return profile;
    },
    onDone,
  );
  useLeaveGuard(dirty || (logo.changed && !saved));

  const submitWithLogo = (included: boolean): void => {
    withLogo.current = included;
    submit();
  };
  const logoInPlay = logo.progress !== null || (failure !== null && failure === logo.saveError);

  return (
    <>
      <Body>
        <BusinessFields type={type} form={form} logo={logo} />
      </Body>
      {logoInPlay ? (
        <LogoTransfer
          logo={logo}
          saving={saving}
          onRetry={() => submitWithLogo(true)}
          onSkip={() => submitWithLogo(false)}
        />
      ) : (
        <SaveBar
          failure={failure}
          invalid={Object.keys(form.formState.errors).length > 0}
          saving={saving}
          onSave={() => submitWithLogo(true)}
        />
      )}
    </>
  );
}
