import { Asset } from 'expo-asset';
import decoder from 'zxing-wasm/reader/zxing_reader.wasm';

/** expo-camera would fetch its decoder from a CDN. Ours comes with the app, and so works offline. */
export async function prepareQrDecoder() {
  const { prepareZXingModule } = await import('barcode-detector');
  prepareZXingModule({ overrides });
}

// The same object each time, or the decoder would be loaded anew.
const overrides = { locateFile: () => Asset.fromModule(decoder).uri };
