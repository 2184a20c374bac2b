import type { BusinessSummary } from '@ospiva/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Body,
  Button,
  Card,
  Footer,
  Message,
  ProgressBar,
  Text,
  WriteButton,
} from '@/components/ui';
import { affectsAll, type Batch, type Job } from '@/hooks/use-batch';
import { failureText } from '@/i18n/errors';
import { useOpenTab } from '@/navigation/use-open-tab';
import { failedWith } from '@/services/api/failure';
import { isUnconfirmed } from '@/store/attempts';
import type { WriteState } from '@/store/use-write';

import { DailyLimit } from './daily-limit';
import { PartnerLine } from './partner-line';

/** One business's part in a batch. */
export interface BatchEntry {
  business: BusinessSummary;
  write: WriteState;
  done: boolean;
  /** What is missing, where that is less than everything. */
  shortfall?: string;
  send: Job;
}

function Unfinished({ entry: { business, write, shortfall } }: { entry: BatchEntry }): ReactNode {
  const { t } = useTranslation();
  const ownError = write.error && !affectsAll(write) && failureText(write.error);
  const trouble = isUnconfirmed(write) ? t('write.unconfirmed') : ownError || shortfall;
  return (
    <PartnerLine business={business}>
      <Text variant="detail" ink={trouble ? 'failure' : 'neutral'}>
        {trouble ?? t('batch.notSent')}
      </Text>
    </PartnerLine>
  );
}

/** Why the batch stopped, and a retry of whatever a retry can help. */
function Retry({ entries, batch }: { entries: BatchEntry[]; batch: Batch }): ReactNode {
  const { t } = useTranslation();
  const retryable = entries.filter(({ write }) => write.status !== 'refused' || affectsAll(write));
  const writes = retryable.map(({ write }) => write);
  const cause = writes.find(isUnconfirmed) ?? writes.find(affectsAll) ?? writes[0];
  if (!cause) return null;

  const atLimit = failedWith(cause.error, 'too_many_invitations');
  return (
    <>
      {atLimit && <DailyLimit reached />}
      <WriteButton
        write={atLimit ? { ...cause, error: undefined } : cause}
        variant={cause.status === 'refused' ? 'text' : 'solid'}
        icon="retry"
        label={t('batch.retry', { count: retryable.length })}
        onPress={() => batch.run(retryable.map(({ send }) => send))}
      />
    </>
  );
}

interface Props {
  action: 'invite' | 'resend' | 'accept';
  entries: BatchEntry[];
  batch: Batch;
}

/** The body and footer of a screen that is sending a batch, or has sent it. */
export function BatchProgress({ action, entries, batch }: Props): ReactNode {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const unfinished = entries.filter((entry) => !entry.done);
  const total = entries.length;
  const done = total - unfinished.length;
  const complete = done === total;
  return (
    <>
      <Body centered={complete}>
        {complete ? (
          <Message
            urgent
            icon="done"
            tone="success"
            title={t(`batch.${action}.done`, { count: total })}
            detail={t(`batch.${action}.next`)}
          />
        ) : (
          <Card>
            <ProgressBar
              label={t(`batch.${action}.progress`, { done, total })}
              value={done}
              total={total}
            />
            {batch.running && (
              <Text variant="detail" ink="neutral">
                {t('batch.keepOpen')}
              </Text>
            )}
          </Card>
        )}
        {!batch.running &&
          unfinished.map((entry) => <Unfinished key={entry.business.id} entry={entry} />)}
      </Body>
      {!batch.running && (
        <Footer>
          <Retry entries={unfinished} batch={batch} />
          <Button
            variant={complete ? 'solid' : 'text'}
            label={t(complete ? 'common.done' : 'common.close')}
            onPress={() => openTab('Agreements')}
          />
        </Footer>
      )}
    </>
  );
}
