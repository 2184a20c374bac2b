import { waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';

import { createTransport } from '@/services/api/transport';
import { phoneDevice } from '@/services/device/phone';

// As on a phone, axios finds React Native's XMLHttpRequest and FormData.
jest.mock('axios', () => {
  for (const name of ['XMLHttpRequest', 'FormData'])
    global[name] = jest.requireActual(`react-native/Libraries/Network/${name}`).default;
  return jest.requireActual('axios');
});

const send = createTransport('https://ospiva.example');

/** The request as the native side gets it, which each platform does in its own way. */
async function nativeRequest() {
  const { sendRequest } = NativeModules.Networking;
  await waitFor(() => expect(sendRequest).toHaveBeenCalled());
  if (Platform.OS === 'ios') {
    const [request, giveId] = sendRequest.mock.lastCall;
    giveId(1);
    return { ...request, id: 1 };
  }
  const [, , id, headers, data, , , timeout] = sendRequest.mock.lastCall;
  return { id, headers: Object.fromEntries(headers), data, timeout };
}

afterEach(() => jest.useRealTimers());

test.each([
  ['timeout', 15_000],
  ['offline', 300],
])('a call ends as %s when it fails after %i ms', async (code, elapsed) => {
  jest.useFakeTimers();
  const failure = send('checkHealth', {}).catch((error) => error);
  const { id, timeout } = await nativeRequest();
  jest.advanceTimersByTime(elapsed);
  // Android flags a socket's time-out only, and not that of the whole call, which is the one set.
  const flagged = Platform.OS === 'ios' && elapsed === timeout;
  DeviceEventEmitter.emit('didCompleteNetworkResponse', [id, 'It failed', flagged]);
  expect(await failure).toMatchObject({ info: { code } });
});

test.each([
  ['a.png', 'image/png'],
  ['a.jpg', 'image/jpeg'],
])('%s is uploaded as %s, and the native side is left to type the form', async (name, type) => {
  const [form, uri] = [new FormData(), `file:///cache/${name}`];
  await phoneDevice().attachImage(form, 'logo', uri);
  void send('uploadLogo', { params: { id: '1' }, upload: { form, onProgress: jest.fn() } });

  const { data, headers } = await nativeRequest();
  expect(data.formData).toMatchObject([{ fieldName: 'logo', uri, type }]);
  expect(headers['content-type']).toBeUndefined();
});
