import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/components/ui';

/** Asks before the screen is left, by button, gesture or Android's back key, while `atStake`. */
export function useLeaveGuard(
  atStake: boolean,
  reason: 'unsaved' | 'unconfirmed' = 'unsaved',
): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();

  usePreventRemove(atStake, ({ data }) =>
    confirm({
      title: t(`leave.${reason}.title`),
      message: t(`leave.${reason}.message`),
      confirmLabel: t(`leave.${reason}.confirm`),
      cancelLabel: t('leave.stay'),
      action: () => navigation.dispatch(data.action),
    }),
  );
}
