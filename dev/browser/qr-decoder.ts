import { BarcodeDetector, prepareZXingModule } from 'barcode-detector/ponyfill';

/** Gives expo-camera a decoder that is served with the app. Its own comes from a CDN. */
export function installQrDecoder(): void {
  prepareZXingModule({ overrides: { locateFile: () => '/zxing_reader.wasm' } });
  Object.assign(globalThis, { BarcodeDetector });
}
