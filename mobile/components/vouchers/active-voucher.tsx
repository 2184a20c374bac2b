import type { OwnVoucher } from '@ospiva/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BusinessHeading } from '@/components/businesses/business-heading';
import { Directions } from '@/components/businesses/directions';
import { QrPanel } from '@/components/qr/qr-panel';
import { Body, Button, Card, ConfirmDialog, IconLine, Text, WriteNotice } from '@/components/ui';
import { StaleLine, type Source } from '@/components/ui/load-states';
import { useFormat } from '@/i18n/format';
import { useCancelVoucher, useUnconfirmedChange } from '@/store/vouchers';

import { UnconfirmedChange } from './unconfirmed-change';

/** An active voucher, ready for the till unless it may have been cancelled. */
export function ActiveVoucher({
  voucher,
  source,
}: {
  voucher: OwnVoucher;
  source: Source;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [asking, setAsking] = useState(false);
  const cancellation = useCancelVoucher();
  const change = useUnconfirmedChange();
  const { id, code, merchant, conditions, expiresOn } = voucher;

  return (
    <>
      <Body>
        <BusinessHeading business={{ ...merchant, discountPercent: voucher.discountPercent }} />
        {change?.cancelledId === id ? (
          !asking && <UnconfirmedChange change={change} />
        ) : (
          <>
            <Text ink="neutral" centered>
              {t('voucher.hint')}
            </Text>
            <QrPanel code={code} label={t('voucher.qr')} />
            <StaleLine source={source} />
            <Card>
              {conditions && (
                <IconLine icon="info" ink="plain">
                  {conditions}
                </IconLine>
              )}
              <IconLine icon="waiting">
                {t('voucher.validUntil', { day: format.day(expiresOn) })}
              </IconLine>
              <IconLine icon="place">{format.address(merchant)}</IconLine>
              <Directions business={merchant} />
            </Card>
            {!asking && <WriteNotice write={cancellation} />}
            <Button
              variant="text"
              tone="danger"
              label={t('voucher.cancel')}
              onPress={() => setAsking(true)}
            />
          </>
        )}
      </Body>
      {asking && (
        <ConfirmDialog
          title={t('voucher.cancelQuestion', { merchant: merchant.name })}
          message={t('voucher.cancelExplanation')}
          confirmLabel={t('voucher.cancel')}
          cancelLabel={t('voucher.keep')}
          write={cancellation}
          onConfirm={() => cancellation.send({ params: { id } })}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
