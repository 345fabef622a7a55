import type { Catalogue } from '@coach/core/catalogue/catalogue';
import type { Video } from '@coach/core/catalogue/video';
import { useEffect, useState } from 'react';
import { useCatalogue } from '@/media/catalogue';
import { retryDownloads, useDownloadProgress } from '@/media/downloads';

/**
 * The catalogue to cut the session's video from, once this phone can play it. It waits for every clip, not just those
 * of her cut: the moment at which she became ready would tell the server which moves she needs.
 */
export function useReadyCatalogue({ id, script = [] }: Video): Catalogue | undefined {
  const catalogue = useCatalogue();
  const { done } = useDownloadProgress();
  const [ready, setReady] = useState<Catalogue>();

  const knowsMoves = script.every(({ steps }) => steps.every(([moveId]) => catalogue.moveById.has(moveId)));
  if (ready !== catalogue && knowsMoves && (done || script.length === 0)) setReady(catalogue);

  // The host's library may be newer than hers.
  const isBehind = !knowsMoves || !catalogue.videoById.has(id);
  useEffect(() => {
    if (isBehind) retryDownloads();
  }, [isBehind]);

  return ready;
}
