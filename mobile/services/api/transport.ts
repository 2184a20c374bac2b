import { errorResponse, ROUTES, type RouteName } from '@ospiva/contract';
import { onlineManager } from '@tanstack/react-query';
import { create, isAxiosError, type AxiosError } from 'axios';

import type { ServerClock } from '@/services/server-clock';

import { ApiError, failedWith, localFailure } from './failure';

const TIMEOUT_MS = 15_000;
const UPLOAD_TIMEOUT_MS = 60_000;

export interface CallOptions {
  idempotencyKey?: string;
  signal?: AbortSignal;
  upload?: { form: FormData; onProgress(fraction: number): void };
}

interface Call extends CallOptions {
  params?: { id: string };
  query?: object;
  body?: object;
}

export type Transport = (name: RouteName, call: Call, accessToken?: string) => Promise<unknown>;

function failureOf({ response, code }: AxiosError, overdue: boolean): ApiError {
  // Android reports a time-out as a network error.
  if (!response)
    return localFailure(overdue || code === 'ETIMEDOUT' ? 'timeout' : 'offline', 'unconfirmed');
  // Anything else in the body comes from a proxy or a captive portal.
  const { data } = errorResponse.safeParse(response.data);
  if (!data) return localFailure('service_unavailable', 'unconfirmed');
  return new ApiError(data, response.status < 500 ? 'refused' : 'unconfirmed');
}

/** Sends one request for a route of the table. It never retries or queues. */
export function createTransport(apiUrl: string, clock?: ServerClock): Transport {
  const http = create({ baseURL: apiUrl, transitional: { clarifyTimeoutError: true } });
  let unreachable = false;

  const send: Transport = async (
    name,
    { params, query, body, idempotencyKey, upload, signal },
    accessToken,
  ) => {
    const { method, path, access } = ROUTES[name];
    const timeout = upload ? UPLOAD_TIMEOUT_MS : TIMEOUT_MS;
    const deadline = performance.now() + timeout;
    try {
      const response = await http.request({
        method,
        url: path.replace(':id', params?.id ?? ''),
        params: query,
        data: upload?.form ?? body,
        timeout,
        signal,
        onUploadProgress: upload && (({ progress = 0 }) => upload.onProgress(progress)),
        headers: {
          Authorization: accessToken && `Bearer ${accessToken}`,
          'Idempotency-Key': idempotencyKey,
        },
      });
      unreachable = false;
      if ('reply' in ROUTES[name] && typeof response.data !== 'object') {
        throw localFailure('service_unavailable', 'unconfirmed');
      }
      // A public reply may come from a cache, with an old date.
      if (access !== 'anyone') clock?.adjust(String(response.headers.date));
      return response.data;
    } catch (error) {
      const failure = isAxiosError(error) ? failureOf(error, performance.now() >= deadline) : error;
      if (!signal?.aborted) unreachable = failedWith(failure, 'offline');
      throw failure;
    }
  };

  return async (name, call, accessToken) => {
    if (!onlineManager.isOnline()) throw localFailure('offline', 'unsent');
    // On Wi-Fi that leads nowhere every write would end in doubt, so a read tries the line first.
    if (unreachable && call.idempotencyKey) {
      await send('checkHealth', {}).catch(({ info }: ApiError) => {
        throw new ApiError(info, 'unsent');
      });
    }
    return send(name, call, accessToken);
  };
}
