import type { CommissionVoucher, EntryKind, LedgerEntry } from '@ospiva/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MadeBy } from '@/components/stays/made-by';
import { Correction } from '@/components/till/correction';
import { Badge, Column, IconLine, IconPlate, Row, Text } from '@/components/ui';
import type { IconName } from '@/constants/icons';
import { colors, space } from '@/constants/theme';
import { useFormat } from '@/i18n/format';
import { isInDoubt } from '@/store/attempts';
import { useCorrectAmount } from '@/store/till';

const ICONS: Record<EntryKind, IconName> = {
  payment: 'payment',
  credit: 'credit',
  reversal: 'history',
};

/** A payment, a credit or a reversal, signed as it moves the balance. */
export function EntryRow({ entry }: { entry: LedgerEntry }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const undoes = entry.kind === 'reversal';
  const tone = undoes || entry.reversed ? 'neutral' : 'success';
  const size = format.money(entry.amount.replace('-', ''), entry.currency);
  return (
    <Row accessible style={styles.row}>
      <IconPlate name={ICONS[entry.kind]} tone={tone} />
      <Column fill>
        <Row gap="sm" wrap style={styles.spread}>
          <Text variant="label">{t(`commission.entry.${entry.kind}`)}</Text>
          <Text variant="label" ink={tone}>{`${undoes ? '+' : '−'}${size}`}</Text>
        </Row>
        <Row gap="sm" wrap style={styles.spread}>
          <Text variant="caption" ink="neutral">
            {format.day(entry.day)}
          </Text>
          {entry.reversed && <Badge tone="neutral" label={t('commission.reversed')} />}
        </Row>
        {entry.note && <Text variant="detail">{entry.note}</Text>}
      </Column>
    </Row>
  );
}

/** One sale of a month. Its amounts are withheld while a correction is unconfirmed. */
export function SaleRow({ sale }: { sale: CommissionVoucher }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const inDoubt = isInDoubt(useCorrectAmount(sale.id));
  const { currency, creditReason: reason, registeredBy } = sale;
  return (
    <Column gap="xs" style={styles.row}>
      <Row accessible style={styles.top}>
        <Column fill>
          <Text variant="label" numberOfLines={1}>
            {format.name(sale.customer)}
          </Text>
          <Text variant="caption" ink="neutral" numberOfLines={2}>
            {`${format.clock(sale.registeredLocal ?? '')} · ${format.name(sale.accommodation)}`}
          </Text>
        </Column>
        {!inDoubt && (
          <Column style={styles.amounts}>
            <Text variant="label">{format.money(sale.purchaseAmount, currency)}</Text>
            <Text variant="caption" ink="neutral">
              {t('commission.off', { amount: format.money(sale.discountAmount, currency) })}
            </Text>
          </Column>
        )}
      </Row>
      {registeredBy?.position !== 'owner' && (
        <MadeBy label={t('till.registeredBy')} author={registeredBy} />
      )}
      {reason && (
        <IconLine icon="credit" ink="success">
          {t('commission.credited', { reason })}
        </IconLine>
      )}
      {/* A list recycles its rows. */}
      <Correction key={sale.id} voucher={sale} />
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { paddingBottom: space.md, borderBottomWidth: 1, borderBottomColor: colors.border },
  spread: { justifyContent: 'space-between', rowGap: 0 },
  top: { alignItems: 'flex-start' },
  amounts: { alignItems: 'flex-end' },
});
