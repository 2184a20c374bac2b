import { useEffect, useEffectEvent, useState } from 'react';

import { haptic } from '@/services/haptics';
import type { WriteState } from '@/store/use-write';

interface Result<Reply> {
  reply: Reply;
  /** The news came late, by a retry or a read. */
  wasUnconfirmed?: boolean;
}

/** Takes over the result of a write that waits on the phone until it has been seen. */
export function useWriteResult<Reply>(
  write: WriteState & { reply?: Reply },
): [result: Result<Reply> | undefined, clear: () => void] {
  const [result, setResult] = useState<Result<Reply>>();
  const { reply, wasUnconfirmed } = write;
  if (reply && reply !== result?.reply) setResult({ reply, wasUnconfirmed });

  const acknowledge = useEffectEvent(() => {
    haptic('success');
    write.dismiss();
  });
  useEffect(() => {
    if (result) acknowledge();
  }, [result]);
  return [result, () => setResult(undefined)];
}
