import type { Video } from '@coach/core/catalogue/video';
import { filmOf, type Download } from '@coach/core/downloads/download-order';
import { createStore, useStore } from 'zustand';
import type { MediaServices } from '@/services/media';
import { useServices } from '@/services/services';
import { downloadStore, problemOf, removeFiles, type DownloadProblem } from './downloads';
import { fetchFilm, partsOf } from './film-parts';

interface FilmStatus {
  state: 'absent' | 'downloading' | 'saved' | 'failed';
  fraction: number;
  problem: DownloadProblem | null;
}

const ABSENT: FilmStatus = { state: 'absent', fraction: 0, problem: null };
const SAVED: FilmStatus = { state: 'saved', fraction: 1, problem: null };

// Both are keyed by path and kept outside React, so that a download goes on when she leaves the film's page.
const statuses = createStore<Record<string, FilmStatus | undefined>>(() => ({}));
const running = new Map<string, { stop: AbortController; finished: Promise<void> }>();

function download(services: MediaServices, film: Download): void {
  const { path } = film;
  if (running.has(path)) return;
  const stop = new AbortController();
  const report = (status: FilmStatus): void => statuses.setState({ [path]: status });

  const onProgress = (fraction: number): void => report({ ...ABSENT, state: 'downloading', fraction });

  async function run(): Promise<void> {
    try {
      await fetchFilm(services, film, stop.signal, onProgress);
      report(ABSENT);
    } catch (error) {
      report(stop.signal.aborted ? ABSENT : { ...ABSENT, state: 'failed', problem: problemOf(error) });
    }
  }

  onProgress(0);
  running.set(path, { stop, finished: run().finally(() => running.delete(path)) });
}

async function cancel(path: string): Promise<void> {
  running.get(path)?.stop.abort();
  await running.get(path)?.finished;
}

export async function cancelFilmDownloads(): Promise<void> {
  await Promise.all([...running.keys()].map(cancel));
  statuses.setState({}, true);
}

async function remove(services: MediaServices, path: string): Promise<void> {
  await cancel(path);
  await removeFiles(services, [path, ...partsOf(path)]);
}

interface FilmDownload extends FilmStatus {
  download: () => void;
  /** Also cancels a download under way. */
  remove: () => void;
}

export function useFilmDownload(video: Video): FilmDownload {
  const services = useServices();
  const film = filmOf(video);
  const isSaved = useStore(downloadStore, ({ held }) => held.has(film.path));
  const status = useStore(statuses, (all) => all[film.path] ?? ABSENT);
  return {
    ...(isSaved ? SAVED : status),
    download: () => download(services, film),
    remove: () => void remove(services, film.path),
  };
}
