import { readCode, type CodeKind, type ErrorInfo } from '@ospiva/contract';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';

import { haptic } from '@/services/haptics';
import type { WriteState } from '@/store/use-write';

export interface Scan {
  kind: CodeKind;
  /** How the last well-formed code fared. */
  state: WriteState;
  /** Why the last text was no such code. */
  invalid?: ErrorInfo;
  typing: boolean;
  setTyping(typing: boolean): void;
  typed: string;
  setTyped(text: string): void;
  /** For the camera, which reports one QR many times a second. */
  see(text: string): void;
  submit(text: string): void;
  /** Clears a refusal, and lets the camera read the same QR again. */
  reset(): void;
}

/** A scanner's state. The screen holds it, so that it outlasts a result shown in between. */
export function useScan(
  kind: CodeKind,
  state: WriteState,
  onCode: (code: string) => Promise<unknown>,
  knownCode = '',
): Scan {
  const [typing, setTyping] = useState(knownCode !== '');
  const [typed, setTyped] = useState(knownCode);
  const [invalid, setInvalid] = useState<ErrorInfo>();
  // Refs, because frames arrive faster than state is drawn.
  const sending = useRef(false);
  const lastText = useRef('');

  const submit = (text: string): void => {
    if (sending.current) return;
    lastText.current = text;
    const { value: code, error } = readCode(text, kind);
    setInvalid(error);
    if (error) return;
    sending.current = true;
    void onCode(code).finally(() => (sending.current = false));
  };
  const reset = (): void => {
    lastText.current = '';
    setInvalid(undefined);
    if (state.status === 'refused') state.dismiss();
  };
  useFocusEffect(useCallback(() => void (lastText.current = ''), []));

  const failure = invalid ?? state.error;
  useEffect(() => {
    if (failure) haptic('error');
  }, [failure]);

  return {
    ...{ kind, state, invalid, typing, setTyping, typed, setTyped, submit, reset },
    see: (text) => text !== lastText.current && submit(text),
  };
}
