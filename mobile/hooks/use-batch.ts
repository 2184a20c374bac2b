import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/components/ui';
import { failedWith } from '@/services/api/failure';
import type { WriteState } from '@/store/use-write';

const AT_ONCE = 3;

type Outcome = Pick<WriteState, 'status' | 'error'>;
export type Job = () => Promise<Outcome>;

/** Whether the writes that follow would fail in the same way. */
export function affectsAll({ status, error }: Outcome): boolean {
  return (
    status === 'unsent' ||
    status === 'unconfirmed' ||
    failedWith(error, 'too_many_invitations') ||
    failedWith(error, 'business_suspended')
  );
}

export interface Batch {
  running: boolean;
  run(jobs: Job[]): Promise<void>;
}

/** Sends writes a few at a time, for as long as their screen is open. Leaving it asks first. */
export function useBatch(): Batch {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [running, setRunning] = useState(false);
  const queue = useRef<Job[]>([]);
  useEffect(() => () => void (queue.current = []), []);

  const confirm = useConfirm(running);
  usePreventRemove(running, ({ data }) =>
    confirm({
      title: t('batch.stop.question'),
      message: t('batch.stop.explanation'),
      confirmLabel: t('batch.stop.confirm'),
      cancelLabel: t('batch.stop.cancel'),
      action: () => navigation.dispatch(data.action),
    }),
  );

  const work = async (): Promise<void> => {
    for (let job = queue.current.shift(); job; job = queue.current.shift()) {
      if (affectsAll(await job())) queue.current = [];
    }
  };
  const run = async (jobs: Job[]): Promise<void> => {
    queue.current = [...jobs];
    setRunning(true);
    await Promise.all(Array.from({ length: AT_ONCE }, work));
    setRunning(false);
  };
  return { running, run };
}
