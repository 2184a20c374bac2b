import { useState, type ComponentProps, type ReactNode } from 'react';

import { ConfirmDialog, WriteNotice } from '@/components/ui';
import { isUnconfirmed } from '@/store/attempts';

interface Props extends Omit<ComponentProps<typeof ConfirmDialog>, 'onClose'> {
  /** Draws the control that opens the question. */
  control(ask: () => void): ReactNode;
}

/** A write that is asked about first. While it is unconfirmed, its notice takes the control's place. */
export function ConfirmedAction({ control, ...dialog }: Props): ReactNode {
  const [asking, setAsking] = useState(false);
  return (
    <>
      {!asking && <WriteNotice write={dialog.write} />}
      {!isUnconfirmed(dialog.write) && control(() => setAsking(true))}
      {asking && <ConfirmDialog {...dialog} onClose={() => setAsking(false)} />}
    </>
  );
}
