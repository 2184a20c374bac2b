import { registerRootComponent } from 'expo';

import { Root } from '@/root';
import { readApiUrl } from '@/services/api/address';
import { phoneDevice } from '@/services/device/phone';

const apiUrl = readApiUrl(process.env.EXPO_PUBLIC_API_URL, process.env.NODE_ENV === 'production');

const device = phoneDevice();

registerRootComponent(() => <Root apiUrl={apiUrl} device={device} />);
