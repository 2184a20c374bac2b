import { useQuery } from '@tanstack/react-query';
import dayjs from 'dayjs';

import { STORAGE_KEYS } from '@/constants/storage';
import { failedWith } from '@/services/api/failure';
import type { CacheStorage } from '@/services/device/types';

import { defineWrite } from './define-write';
import { useRuntime } from './runtime';
import { useWrite, type Write } from './use-write';

const AWAITED_KEY = ['addressAwaitingCode'];
/** As long as any code can last. */
const REMEMBERED_MINUTES = 30;

interface CodeRequest {
  email: string;
  sentAt: number;
}

async function readAwaitedAddress(storage: CacheStorage): Promise<string | null> {
  const stored = await storage.getItem(STORAGE_KEYS.codeRequest);
  const request = JSON.parse(stored ?? 'null') as CodeRequest | null;
  return request && dayjs().diff(request.sentAt, 'minute') < REMEMBERED_MINUTES
    ? request.email
    : null;
}

/** Where a sign-in code was last sent. The phone may close the app while its user reads the email. */
export function useAddressAwaitingCode(): string | null {
  const { cacheStorage } = useRuntime().device;
  const { data } = useQuery({
    queryKey: AWAITED_KEY,
    queryFn: () => readAwaitedAddress(cacheStorage),
  });
  return data ?? null;
}

const sendCode = defineWrite({
  route: 'requestSignInCode',
  changes: [],
  verify: false,
  async onSuccess(_reply, { device, queryClient }, { body: { email, reason } }) {
    if (reason === 'emailChange') return;
    queryClient.setQueryData(AWAITED_KEY, email);
    const request: CodeRequest = { email, sentAt: Date.now() };
    // Without it the address only has to be typed again.
    await device.cacheStorage
      .setItem(STORAGE_KEYS.codeRequest, JSON.stringify(request))
      .catch(() => undefined);
  },
});

export function useSendCode(): Write<'requestSignInCode'> {
  const write = useWrite(sendCode);
  // Unlike other server errors, this one is a definite answer.
  return failedWith(write.error, 'sign_in_code_not_sent') ? { ...write, status: 'refused' } : write;
}

const signIn = defineWrite({
  route: 'signIn',
  changes: [],
  verify: false,
  async onSuccess(reply, { device, session }) {
    await device.cacheStorage.removeItem(STORAGE_KEYS.codeRequest);
    await session.start(reply);
  },
});

export function useSignIn(): Write<'signIn'> {
  return useWrite(signIn);
}
