import { ROUTES } from '@ospiva/contract';
import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { pickLogo } from '@/services/logo-picker';

import { useRuntime } from './runtime';
import { useWrite } from './writes';

/** A logo being edited in a form. The choice is kept until the server has it. */
export interface LogoDraft {
  uri: string | null;
  changed: boolean;
  pick(): void;
  remove(): void;
  save(businessId: string): Promise<void>;
  /** From 0 to 1 during an upload. */
  progress: number | null;
  unreadable: boolean;
  saveError: Error | null;
}

export function useLogoDraft(savedUrl: string | null): LogoDraft {
  const { device } = useRuntime();
  const [choice, setChoice] = useState<{ uri: string | null; idempotencyKey: string }>();
  const [progress, setProgress] = useState(0);
  const uploading = useWrite('uploadLogo');
  const removing = useWrite('removeLogo');

  const choose = (uri: string | null): void => {
    uploading.reset();
    removing.reset();
    setChoice(uri === savedUrl ? undefined : { uri, idempotencyKey: randomUUID() });
  };
  const picking = useMutation({ mutationFn: pickLogo, onSuccess: (uri) => uri && choose(uri) });

  const save = async (id: string): Promise<void> => {
    if (!choice) return;
    const request = { params: { id }, idempotencyKey: choice.idempotencyKey };
    if (choice.uri === null) {
      await removing.mutateAsync(request);
      return;
    }
    const form = new FormData();
    await device.attachImage(form, ROUTES.uploadLogo.upload, choice.uri);
    setProgress(0);
    await uploading.mutateAsync({ ...request, upload: { form, onProgress: setProgress } });
  };

  return {
    uri: choice ? choice.uri : savedUrl,
    changed: choice !== undefined,
    pick: () => picking.mutate(),
    remove: () => choose(null),
    save,
    progress: uploading.isPending ? progress : null,
    unreadable: picking.isError,
    saveError: uploading.error ?? removing.error,
  };
}
