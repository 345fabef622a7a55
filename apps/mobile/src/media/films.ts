import type { Video } from '@coach/core/catalogue/video';
import { filmOf, type Download } from '@coach/core/playback/download-order';
import { createStore, useStore } from 'zustand';
import type { MediaServices } from '@/services/media';
import { useServices } from '@/services/services';
import { downloadStore, noteGone, noteHeld, problemOf, type DownloadProblem } from './downloads';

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

function download({ mediaFiles, catalogueSource }: MediaServices, { url, path }: Download): void {
  if (running.has(path)) return;
  const stop = new AbortController();
  const report = (status: FilmStatus): void => statuses.setState({ [path]: status });

  function onProgress(exact: number): void {
    const fraction = Math.floor(exact * 100) / 100;
    if (fraction !== statuses.getState()[path]?.fraction) report({ ...ABSENT, state: 'downloading', fraction });
  }

  async function fetchFilm(): Promise<void> {
    try {
      await mediaFiles.download({ url: catalogueSource.resolve(url), path }, stop.signal, onProgress);
      noteHeld([path]);
      report(ABSENT);
    } catch (error) {
      report(stop.signal.aborted ? ABSENT : { ...ABSENT, state: 'failed', problem: problemOf(error) });
    }
  }

  report({ ...ABSENT, state: 'downloading' });
  running.set(path, { stop, finished: fetchFilm().finally(() => running.delete(path)) });
}

async function cancel(path: string): Promise<void> {
  running.get(path)?.stop.abort();
  await running.get(path)?.finished;
}

export async function cancelFilmDownloads(): Promise<void> {
  await Promise.all([...running.keys()].map(cancel));
}

async function remove({ mediaFiles }: MediaServices, path: string): Promise<void> {
  await cancel(path);
  await mediaFiles.remove([path]);
  noteGone([path]);
}

export interface FilmDownload extends FilmStatus {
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
