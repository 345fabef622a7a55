import { clipPath } from '@coach/core/catalogue/move';
import type { Video } from '@coach/core/catalogue/video';
import { clipsOf } from '@coach/core/cut/clips';
import type { Timeline } from '@coach/core/cut/timeline';
import { filmOf } from '@coach/core/downloads/download-order';
import { useEffect, useMemo, useState } from 'react';
import {
  downloadStore,
  problemOf,
  retryDownloads,
  useDownloadProgress,
  type DownloadProblem,
} from '@/media/downloads';
import { replaceDamagedFiles } from '@/media/sync';
import type { MediaServices, PlayableFile } from '@/services/media';
import { useServices } from '@/services/services';

export type Load =
  | { status: 'downloading'; fraction: number }
  | { status: 'preparing' }
  | { status: 'ready'; file: PlayableFile }
  | { status: 'failed'; problem: DownloadProblem };

const PREPARING: Load = { status: 'preparing' };

async function openFilm(
  { mediaFiles, mediaServer }: MediaServices,
  url: string,
  path: string,
): Promise<PlayableFile> {
  const isSaved = downloadStore.getState().held.has(path);
  return { uri: isSaved ? await mediaFiles.uriOf(path) : mediaServer.resolve(url), release() {} };
}

/** Gets a timeline, or without one a film, ready to play. An earlier cut stays ready until the new one is. */
export function useSource(video: Video, timeline: Timeline | null): { load: Load; retry: () => void } {
  const services = useServices();
  const { url, path } = filmOf(video);
  const clipPaths = useMemo(() => (timeline ? clipsOf(timeline).map(clipPath) : []), [timeline]);
  const { done, fraction, problem } = useDownloadProgress(clipPaths);
  const [prepared, setPrepared] = useState(PREPARING);
  const [attempt, setAttempt] = useState(0);

  useEffect(() => {
    if (!done) return;
    let isWanted = true;
    (timeline ? services.mediaFiles.stitch(timeline) : openFilm(services, url, path)).then(
      (file) => (isWanted ? setPrepared({ status: 'ready', file }) : file.release()),
      (error: unknown) => isWanted && setPrepared({ status: 'failed', problem: problemOf(error) }),
    );
    return () => {
      isWanted = false;
    };
  }, [services, url, path, timeline, done, attempt]);

  useEffect(() => (prepared.status === 'ready' ? prepared.file.release : undefined), [prepared]);

  if (!done) {
    return {
      load: problem ? { status: 'failed', problem } : { status: 'downloading', fraction },
      retry: retryDownloads,
    };
  }

  function retry(): void {
    setPrepared(PREPARING);
    void Promise.allSettled([replaceDamagedFiles(services)]).then(() => setAttempt((count) => count + 1));
  }
  return { load: prepared, retry };
}
