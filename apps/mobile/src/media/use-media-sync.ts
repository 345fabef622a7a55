import { useEffect, useState } from 'react';
import { onReturn } from '@/services/on-return';
import { useServices, type Services } from '@/services/services';
import { downloadStore } from './downloads';
import { openMedia, stopSync, syncAfresh, syncMedia } from './sync';

const FIRST_RETRY_MS = 3000;
const SLOWEST_RETRY_MS = 300_000;

/** Syncs now and whenever it may help, until the returned function is called. */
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
  sync();

  return () => {
    stopWatchingReturns();
    stopWatchingDownloads();
    clearTimeout(timer);
    void stopSync();
  };
}

/** Keeps the catalogue, stills and clips up to date. True once what the device already holds has been read. */
export function useMediaSync(): boolean {
  const services = useServices();
  const [isOpen, setIsOpen] = useState(false);

  useEffect(() => {
    void openMedia(services).then(() => setIsOpen(true));
  }, [services]);

  useEffect(() => (isOpen ? keepInSync(services) : undefined), [isOpen, services]);

  return isOpen;
}
