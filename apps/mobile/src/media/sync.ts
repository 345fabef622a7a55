import { filmOf, filmsOf, inBatches, type Download } from '@coach/core/downloads/download-order';
import { withDeadline } from '@/services/deadline';
import { BadDownloadError, type MediaServices } from '@/services/media';
import { getCatalogue, getCatalogueOrigin } from './catalogue';
import { CACHE_PATH, openCachedCatalogue, updateCatalogue } from './catalogue-updates';
import {
  downloadStore,
  noteHeld,
  orderOf,
  problemOf,
  removeFiles,
  retryDownloads,
  type DownloadProblem,
} from './downloads';
import { partsOf } from './film-parts';

const BATCH_DEADLINE_MS = 120_000;

const isHeld = (file: Download): boolean => downloadStore.getState().held.has(file.path);

const films = (): Download[] => filmsOf(getCatalogue().videos).map(filmOf);
const knownFiles = (): Download[] => [...orderOf(getCatalogue()), ...films()];

/** Reads what the device holds. Whatever cannot be read counts as not there, and is fetched again. */
export async function openMedia(services: MediaServices): Promise<void> {
  const listFiles = async (): Promise<void> =>
    downloadStore.setState({ held: new Set(await services.mediaFiles.open()) });
  await Promise.allSettled([openCachedCatalogue(services), listFiles()]);
}

/** Returns the errors of the files that did not arrive. */
async function downloadBatch(
  files: Download[],
  { mediaFiles, mediaServer }: MediaServices,
  signal: AbortSignal,
): Promise<unknown[]> {
  const results = await Promise.allSettled(
    files.map((file) => mediaFiles.download({ ...file, url: mediaServer.resolve(file.url) }, signal)),
  );
  noteHeld(files.filter((_, i) => results[i]?.status === 'fulfilled').map((file) => file.path));
  return results.filter((result) => result.status === 'rejected').map((result): unknown => result.reason);
}

async function downloadMissing(services: MediaServices, stop: AbortSignal): Promise<DownloadProblem | null> {
  const missing = orderOf(getCatalogue()).filter((file) => !isHeld(file));
  for (const batch of inBatches(missing)) {
    if (stop.aborted) break;
    const errors = await withDeadline(BATCH_DEADLINE_MS, stop, (signal) =>
      downloadBatch(batch, services, signal),
    );
    // One bad file must not hold up those behind it.
    const obstacle = errors.find((error) => !(error instanceof BadDownloadError));
    if (obstacle) return problemOf(obstacle);
  }
  return missing.every(isHeld) ? null : 'network';
}

/** Only the server's word makes a file stale: an older copy of the catalogue may just not know of it. */
async function prune(services: MediaServices): Promise<void> {
  if (getCatalogueOrigin() !== 'updated') return;
  const filmParts = films().flatMap((film) => partsOf(film.path));
  const current = new Set([CACHE_PATH, ...filmParts, ...knownFiles().map((file) => file.path)]);
  await removeFiles(
    services,
    [...downloadStore.getState().held].filter((path) => !current.has(path)),
  );
}

async function attempt(services: MediaServices, stop: AbortSignal): Promise<void> {
  const [update] = await Promise.allSettled([updateCatalogue(services, stop).finally(() => prune(services))]);
  const problem = await downloadMissing(services, stop);
  if (stop.aborted) return;
  const isComplete = update.status === 'fulfilled' && problem === null;
  downloadStore.setState(({ failures }) => ({ problem, failures: isComplete ? 0 : failures + 1 }));
}

let running: { stop: AbortController; finished: Promise<void> } | null = null;

/** Updates the catalogue, then fetches the files that the device lacks. One attempt runs at a time. */
export function syncMedia(services: MediaServices): Promise<void> {
  if (!running) {
    const stop = new AbortController();
    running = { stop, finished: attempt(services, stop.signal).finally(() => (running = null)) };
  }
  return running.finished;
}

/** For when an attempt under way may have begun before whatever is wanted now. */
export async function syncAfresh(services: MediaServices): Promise<void> {
  const earlier = running;
  await earlier?.finished;
  if (!earlier?.stop.signal.aborted) await syncMedia(services);
}

export async function stopSync(): Promise<void> {
  running?.stop.abort();
  await running?.finished;
}

/** After a failed load. It checks every file, not just hers, so that what it fetches again says nothing of her. */
export async function replaceDamagedFiles(services: MediaServices): Promise<void> {
  const damaged: string[] = [];
  for (const file of knownFiles().filter(isHeld)) {
    if (!(await services.mediaFiles.isIntact(file))) damaged.push(file.path);
  }
  await removeFiles(services, damaged);
  retryDownloads();
}
