import { once } from 'node:events';

import { runExpo } from '../../../dev/server/expo';

export default async function exportApp() {
  const [code] = await once(runExpo(['export', '--platform', 'web']), 'exit');
  if (code !== 0) throw new Error('The browser build of the app failed');
}
