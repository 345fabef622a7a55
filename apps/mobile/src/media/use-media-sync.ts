import { useEffect } from 'react';
import { onReturn } from '@/services/on-return';
import { useServices, type Services } from '@/services/services';
import { whenIdle } from '@/ui/when-idle';
import { downloadStore } from './downloads';
import { stopSync, syncAfresh, syncMedia } from './sync';

const FIRST_RETRY_MS = 3000;
const SLOWEST_RETRY_MS = 300_000;

/** Syncs once the first screen is up and whenever it may help, until the returned function is called. */
function keepInSync(services: Services): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const sync = (): void => void syncMedia(services);

  const stopWatchingReturns = onReturn(services.connectivity, sync);
  const stopWatchingDownloads = downloadStore.subscribe(({ retries, failures }, before) => {
    if (retries > before.retries) void syncAfresh(services);
    if (failures === before.failures) return;
    clearTimeout(timer);
    if (failures > 0)
      timer = setTimeout(sync, Math.min(FIRST_RETRY_MS * 2 ** (failures - 1), SLOWEST_RETRY_MS));
  });
  const callOff = whenIdle(sync);

  return () => {
    callOff();
    stopWatchingReturns();
    stopWatchingDownloads();
    clearTimeout(timer);
    void stopSync();
  };
}

/** Keeps the catalogue, stills and clips up to date. Mounted once, after `openMedia`. */
export function useMediaSync(): void {
  const services = useServices();
  useEffect(() => keepInSync(services), [services]);
}
