import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from './badge';
import { Icon } from './icon';

/** The seal beside a verified business's name. */
export function VerifiedMark(): ReactNode {
  const { t } = useTranslation();
  return (
    <View accessible role="img" aria-label={t('common.verified')}>
      <Icon name="verified" size={18} ink="primary" />
    </View>
  );
}

/** Says it in words, either way. */
export function VerifiedBadge({ verified }: { verified: boolean }): ReactNode {
  const { t } = useTranslation();
  return verified ? (
    <Badge tone="primary" icon="verified" label={t('common.verified')} />
  ) : (
    <Badge tone="neutral" label={t('common.notVerified')} />
  );
}
