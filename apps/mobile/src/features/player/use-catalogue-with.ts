import type { Catalogue } from '@coach/core/catalogue/catalogue';
import { useState } from 'react';
import { useCatalogue } from '@/media/catalogue';

/** The latest catalogue that has this video, so that withdrawing it does not end her workout. */
export function useCatalogueWith(videoId: string): Catalogue {
  const latest = useCatalogue();
  const [kept, setKept] = useState(latest);
  if (latest !== kept && latest.videoById.has(videoId)) setKept(latest);
  return kept;
}
