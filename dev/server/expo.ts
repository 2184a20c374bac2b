import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { cpSync } from 'node:fs';
import { join } from 'node:path';

const DEV_FOLDER = join(__dirname, '..');
export const EXPORT_FOLDER = join(DEV_FOLDER, 'dist');

/** Runs Expo's command line on the browser entry. With no `apiUrl`, the app calls its own origin. */
export function runExpo(args: string[], apiUrl = ''): ChildProcess {
  cpSync(
    require.resolve('zxing-wasm/reader/zxing_reader.wasm'),
    join(DEV_FOLDER, 'public/zxing_reader.wasm'),
  );
  return spawn(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: DEV_FOLDER,
    stdio: ['ignore', 'inherit', 'inherit'],
    env: {
      ...process.env,
      EXPO_PUBLIC_API_URL: apiUrl,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      // Leaves out the debugger shell and the Bonjour advert, which only a phone could use.
      EXPO_UNSTABLE_HEADLESS: '1',
    },
  });
}

export async function exportApp(): Promise<void> {
  const [code] = await once(runExpo(['export', '--platform', 'web']), 'exit');
  if (code !== 0) throw new Error('The browser build of the app failed');
}
