/** A phone's camera reads QR codes by itself. */
export const prepareDecoder = (): Promise<void> => Promise.resolve();
