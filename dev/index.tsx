import { registerRootComponent } from 'expo';

import { Root } from '@/root';

import { browserDevice } from './browser/device';
import { installQrDecoder } from './browser/qr-decoder';
import { Workbench } from './workbench/workbench';

const apiUrl = process.env.EXPO_PUBLIC_API_URL || location.origin;

// A window as narrow as a phone, like the workbench's own frame, holds the app alone.
const showsWorkbench = innerWidth > 600 || location.search === '?workbench';

installQrDecoder();
registerRootComponent(() =>
  showsWorkbench ? <Workbench apiUrl={apiUrl} /> : <Root apiUrl={apiUrl} device={browserDevice} />,
);
