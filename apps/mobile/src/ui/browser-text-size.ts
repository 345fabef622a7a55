/** A phone enlarges text by itself, so there is nothing left for the app to do. */
export const useBrowserTextZoom = (): number => 1;
