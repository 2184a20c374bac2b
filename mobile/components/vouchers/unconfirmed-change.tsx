import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { WriteNotice } from '@/components/ui';
import type { VoucherChange } from '@/store/vouchers';

/** Says what may have become of the guest's voucher, until a read settles it. */
export function UnconfirmedChange({ change }: { change: VoucherChange }): ReactNode {
  const { t } = useTranslation();
  const doubt = t(`voucher.doubt.${change.kind}`, { merchant: change.merchantName });
  return <WriteNotice write={change.write} doubt={doubt} />;
}
