import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuRow, Notice, Text } from '@/components/ui';
import { useFormat } from '@/i18n/format';
import { useDeleteAccount } from '@/store/account';
import { useHome } from '@/store/home';
import { useUser } from '@/store/runtime';

import { ConfirmedAction } from './confirmed-action';

/** What the administrator keeps of a merchant that has registered vouchers. */
function KeptForBilling(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const home = useHome<'merchant'>().data;
  if (!home) {
    return (
      <Text variant="detail" centered>
        {t('deletion.keptIfAny')}
      </Text>
    );
  }

  const balance = Number(home.balance);
  if (balance === 0 && home.latestVouchers.length === 0) return null;
  const amount = format.money(home.balance.replace('-', ''), home.currency);
  return (
    <Notice
      tone={balance === 0 ? 'primary' : 'warning'}
      icon="wallet"
      title={t(balance < 0 ? 'deletion.inCredit' : 'deletion.owed', { amount })}
      detail={t(balance > 0 ? 'deletion.keptWhileOwed' : 'deletion.kept')}
    />
  );
}

export function DeleteAccountRow(): ReactNode {
  const { t } = useTranslation();
  const { role, isStaff } = useUser();
  const deletion = useDeleteAccount();
  const kind = isStaff ? 'staff' : role;
  return (
    <ConfirmedAction
      control={(ask) => (
        <MenuRow icon="remove" tone="danger" title={t('deletion.title')} onPress={ask} />
      )}
      icon="remove"
      title={t('deletion.question')}
      message={t(`deletion.${kind}`)}
      confirmLabel={t('deletion.title')}
      cancelLabel={t('deletion.keep')}
      write={deletion}
      onConfirm={() => deletion.send({})}
    >
      {kind === 'merchant' && <KeptForBilling />}
    </ConfirmedAction>
  );
}
