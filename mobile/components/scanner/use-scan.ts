import { readCode, errorMessage, type CodeKind } from '@ospiva/contract';
import { useFocusEffect } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useCallback, useRef } from 'react';

import { ApiError, wasRefused } from '@/services/api/failure';
import { haptic } from '@/services/haptics';

interface Scan {
  /** For the camera, which reports one QR many times a second. */
  see(text: string): void;
  submit(text: string): void;
  /** Clears the failure, and lets the camera read the same QR again. */
  rearm(): void;
  /** Sends the last code again. Set only when the server gave no answer to it. */
  retry?(): void;
  busy: boolean;
  error: Error | null;
}

export function useScan(kind: CodeKind, onCode: (code: string) => Promise<unknown>): Scan {
  // Refs, because frames arrive faster than state is drawn.
  const sending = useRef(false);
  const lastSeen = useRef<string>(null);

  const {
    mutate,
    reset,
    variables = '',
    isPending,
    error,
  } = useMutation({
    async mutationFn(text: string) {
      const { value: code, error } = readCode(text, kind);
      if (error) throw new ApiError({ ...error, message: errorMessage(error) }, 'refused');
      await onCode(code);
    },
    onSettled(_result, failure) {
      sending.current = false;
      haptic(failure ? 'error' : 'success');
    },
  });

  const submit = (text: string): void => {
    if (sending.current) return;
    sending.current = true;
    lastSeen.current = text;
    mutate(text);
  };
  const rearm = useCallback(() => {
    lastSeen.current = null;
    reset();
  }, [reset]);
  useFocusEffect(rearm);

  const unanswered = error && !wasRefused(error);
  return {
    see: (text) => text !== lastSeen.current && submit(text),
    submit,
    rearm,
    retry: unanswered ? () => submit(variables) : undefined,
    busy: isPending,
    error,
  };
}
