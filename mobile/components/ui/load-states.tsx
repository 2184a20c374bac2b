import type { UseQueryResult } from '@tanstack/react-query';
import dayjs from 'dayjs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useNow } from '@/hooks/use-now';
import { failureText } from '@/i18n/errors';
import { useFormat } from '@/i18n/format';
import { failedWith } from '@/services/api/failure';

import { Message } from './message';
import { FailureNotice } from './notice';
import { Skeleton } from './skeleton';
import { Text } from './text';

const OLD_AFTER_MS = 5 * 60_000;

export interface Source extends Pick<UseQueryResult, 'error' | 'dataUpdatedAt'> {
  refetch(): Promise<unknown>;
}

/** Stands in for data that has not come: a skeleton, or why it failed and a way to retry. */
export function Awaiting({ source: { error, refetch } }: { source: Source }): ReactNode {
  const { t } = useTranslation();
  if (!error) return <Skeleton />;
  if (failedWith(error, 'not_found')) {
    return (
      <Message
        urgent
        tone="neutral"
        icon="noResults"
        title={t('failure.gone')}
        detail={t('failure.goneHint')}
      />
    );
  }
  const offline = failedWith(error, 'offline');
  return (
    <Message
      urgent
      tone="failure"
      icon={offline ? 'noConnection' : 'trouble'}
      title={t(offline ? 'failure.offline' : 'failure.notLoaded')}
      detail={offline ? t('failure.offlineHint') : failureText(error)}
      action={{ label: t('common.tryAgain'), icon: 'retry', onPress: refetch }}
    />
  );
}

function useLastUpdated({ dataUpdatedAt }: Source): string {
  const { t } = useTranslation();
  const when = useFormat().clock(dayjs(dataUpdatedAt).format('YYYY-MM-DDTHH:mm'));
  return t('common.lastUpdated', { when });
}

/** Goes with data that could not be refreshed: says why, and how old it is. */
export function StaleNotice({ source }: { source: Source }): ReactNode {
  const lastUpdated = useLastUpdated(source);
  return (
    <FailureNotice
      error={source.error}
      detail={source.dataUpdatedAt > 0 ? lastUpdated : undefined}
    />
  );
}

/** The quiet form: beside a QR, which needs no connection, or while a request has yet to fail. */
export function StaleLine({ source }: { source: Source }): ReactNode {
  const lastUpdated = useLastUpdated(source);
  const isOld = useNow(OLD_AFTER_MS).getTime() - source.dataUpdatedAt > OLD_AFTER_MS;
  if (source.dataUpdatedAt === 0 || !(source.error ?? isOld)) return null;
  return (
    <Text variant="caption" ink="neutral" centered>
      {lastUpdated}
    </Text>
  );
}
