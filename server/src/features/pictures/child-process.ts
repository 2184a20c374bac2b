import { fork } from 'node:child_process';
import { once } from 'node:events';

import type { PictureKind, Result } from '@ospiva/contract';

import { ApiError, unwrap } from '../../errors';

const TIMEOUT_MS = 30_000;

export type RedrawPicture = (kind: PictureKind, path: string) => Promise<Buffer>;

/**
 * Redraws each picture in a process of its own, which runs `script`. glibc keeps much of what a
 * decoder frees, so in the server's own process a run of large pictures would add up.
 */
export function redrawInChildProcess(script: string): RedrawPicture {
  return async (kind, path) => {
    const child = fork(script, [kind, path], {
      execArgv: [],
      serialization: 'advanced',
      timeout: TIMEOUT_MS,
    });
    let result: Result<Buffer> | undefined;
    child.once('message', (message: Result<Buffer>) => (result = message));
    const [code, signal] = await once(child, 'close');
    if (result) return unwrap(result);
    if (child.killed) throw new ApiError(`${kind}_not_an_image`);
    throw new Error(`Redrawing a picture ended with ${code ?? signal}`);
  };
}
