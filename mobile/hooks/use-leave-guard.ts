import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/components/ui';
import { isInDoubt } from '@/store/attempts';
import type { WriteState } from '@/store/use-write';

/** Asks before the screen is left, by button, gesture or Android's back key, while `atStake`. */
export function useLeaveGuard(atStake: boolean, write?: WriteState, message?: string): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const reason = write && isInDoubt(write) ? 'unconfirmed' : 'unsaved';
  const confirm = useConfirm(atStake && reason);

  usePreventRemove(atStake, ({ data }) =>
    confirm({
      title: t(`leave.${reason}.title`),
      message: message ?? t(`leave.${reason}.message`),
      confirmLabel: t(`leave.${reason}.confirm`),
      cancelLabel: t('leave.stay'),
      action: () => navigation.dispatch(data.action),
    }),
  );
}
