import dayjs from 'dayjs';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CategoryChips } from '@/components/businesses/category-chips';
import { DayField } from '@/components/stays/day-field';
import { CheckRow, FormField, Labelled, Row, SectionTitle, Text } from '@/components/ui';

import { SHORT_NOTE, type BusinessFormState } from './business-entries';

interface Props {
  form: BusinessFormState;
}

export function CategoryField({ form }: Props): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control: form.control, name: 'category' });
  return (
    <Labelled label={t('business.category')} error={fieldState.error?.message}>
      <Row gap="sm" wrap role="radiogroup" aria-label={t('business.category')}>
        <CategoryChips value={field.value} onPress={field.onChange} />
      </Row>
    </Labelled>
  );
}

export function OfferFields({ form }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <SectionTitle>{t('business.offer')}</SectionTitle>
      <FormField
        form={form}
        name="discountPercent"
        next="conditions"
        label={t('business.discount')}
        hint={t('business.discountHint')}
        inputMode="numeric"
      />
      <FormField
        form={form}
        name="conditions"
        label={t('listing.conditions')}
        hint={t('listing.conditionsHint')}
        style={SHORT_NOTE}
        multiline
      />
    </>
  );
}

export function ClosedUntilField({ form }: Props): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control: form.control, name: 'closedUntil' });
  const { value: day, onChange } = field;
  const toggle = (): void => onChange(day ? null : dayjs().add(1, 'week').format('YYYY-MM-DD'));
  return (
    <>
      <CheckRow checked={Boolean(day)} onPress={toggle}>
        {t('listing.closed')}
      </CheckRow>
      {day && (
        <>
          <DayField
            label={t('listing.reopens')}
            value={day}
            error={fieldState.error?.message}
            onChange={onChange}
          />
          <Text variant="caption" ink="neutral">
            {t('listing.closedHint')}
          </Text>
        </>
      )}
    </>
  );
}
