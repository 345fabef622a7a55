import { openCatalogue, type CatalogueData } from '@coach/core/catalogue/catalogue';
import { readCatalogueReply } from '@coach/core/downloads/catalogue-reply';
import { withDeadline } from '@/services/deadline';
import type { MediaServices } from '@/services/media';
import { catalogueStore } from './catalogue';

export const CACHE_PATH = 'catalogue/v1.json';
const DEADLINE_MS = 30_000;

interface Cached {
  etag: string | null;
  data: CatalogueData;
}

/** It was checked when it arrived, and checking again would slow every launch. Rejects if it is damaged. */
export async function openCachedCatalogue({ mediaFiles }: MediaServices): Promise<void> {
  const text = await mediaFiles.readText(CACHE_PATH);
  if (text === null) return;
  const { etag, data } = JSON.parse(text) as Cached;
  catalogueStore.setState({ newer: openCatalogue(data), origin: 'cached', etag });
}

/** Rejects on a bad reply before anything is replaced. */
export async function updateCatalogue(
  { mediaServer, mediaFiles }: MediaServices,
  stop: AbortSignal,
): Promise<void> {
  const reply = await withDeadline(DEADLINE_MS, stop, (signal) =>
    mediaServer.fetchCatalogue(catalogueStore.getState().etag, signal),
  );
  if (!reply) {
    if (catalogueStore.getState().newer) catalogueStore.setState({ origin: 'updated' });
    return;
  }
  const newer = await readCatalogueReply(reply.json, () => new Promise((resume) => setTimeout(resume)));
  catalogueStore.setState({ newer, origin: 'updated', etag: reply.etag });
  // The reply is kept as it came, with any fields that only a later version of the app will read.
  await mediaFiles.write(CACHE_PATH, `{"etag":${JSON.stringify(reply.etag)},"data":${reply.json}}`);
}
