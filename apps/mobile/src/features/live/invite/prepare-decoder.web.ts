import decoderUrl from 'zxing-wasm/reader/zxing_reader.wasm';

/** Left alone, expo-camera would fetch its QR decoder from a CDN. The app calls no host but our server. */
export async function prepareDecoder(): Promise<void> {
  const { prepareZXingModule } = await import('barcode-detector');
  prepareZXingModule({ overrides: { locateFile: () => decoderUrl } });
}
