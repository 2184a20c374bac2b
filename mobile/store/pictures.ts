import type { PictureKind } from '@ospiva/contract';
import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { pickPicture } from '@/services/picture-picker';

import { LISTING_WRITE } from './business';
import { defineWrite } from './define-write';
import { useRuntime } from './runtime';
import { useWrite, type WriteState } from './use-write';

const ROUTES_OF = {
  logo: { upload: 'uploadLogo', remove: 'removeLogo' },
  cover: { upload: 'uploadCover', remove: 'removeCover' },
} as const;

/** A picture to upload or, with no form, a removal. */
interface Choice {
  idempotencyKey: string;
  uri: string | null;
  form?: FormData;
}

/** A logo or cover being edited in a form. The choice is kept until the server has it. */
export interface PictureDraft {
  kind: PictureKind;
  uri: string | null;
  /** It is being picked or scaled down. */
  preparing: boolean;
  unreadable: boolean;
  unsaved: boolean;
  write: WriteState;
  /** Of the upload, from 0 to 1. */
  progress: number;
  pick(): void;
  remove(): void;
  /** Goes back to the picture that the server has. */
  discard(): void;
  clearError(): void;
  save(businessId: string): void;
}

export function usePictureDraft(kind: PictureKind, savedUrl: string | null = null): PictureDraft {
  const { device } = useRuntime();
  const [choice, setChoice] = useState<Choice>();
  const [progress, setProgress] = useState(0);
  const upload = useWrite(defineWrite({ ...LISTING_WRITE, route: ROUTES_OF[kind].upload }));
  const removal = useWrite(defineWrite({ ...LISTING_WRITE, route: ROUTES_OF[kind].remove }));
  const write = choice?.form ? upload : removal;

  const picking = useMutation({
    async mutationFn() {
      const uri = await pickPicture(kind);
      if (!uri) return;
      const form = new FormData();
      await device.attachImage(form, kind, uri);
      setChoice({ uri, form, idempotencyKey: randomUUID() });
    },
  });
  const mayBeOnServer = savedUrl !== null || upload.status !== 'idle';

  return {
    kind,
    uri: choice ? choice.uri : savedUrl,
    preparing: picking.isPending,
    unreadable: picking.isError,
    unsaved:
      choice !== undefined && !(write.status === 'done' && write.key === choice.idempotencyKey),
    write,
    progress,
    pick: () => picking.mutate(),
    remove: () =>
      setChoice(mayBeOnServer ? { uri: null, idempotencyKey: randomUUID() } : undefined),
    discard: () => setChoice(undefined),
    clearError: () => picking.isError && picking.reset(),
    save(id) {
      setProgress(0);
      void write.send({
        params: { id },
        idempotencyKey: choice?.idempotencyKey,
        upload: choice?.form && { form: choice.form, onProgress: setProgress },
      });
    },
  };
}
