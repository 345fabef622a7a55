import type { MediaServices } from '@/services/media';
import { catalogueStore } from './catalogue';
import { downloadStore, retryDownloads } from './downloads';
import { cancelFilmDownloads } from './films';
import { stopSync } from './sync';

/** Leaves the device as it was at first launch, when the download that is the same for everyone begins. */
export async function wipeMedia({ mediaFiles }: Pick<MediaServices, 'mediaFiles'>): Promise<void> {
  await Promise.all([stopSync(), cancelFilmDownloads()]);
  await mediaFiles.clear();
  catalogueStore.setState(catalogueStore.getInitialState());
  downloadStore.setState({ held: new Set(), problem: null, failures: 0 });
  retryDownloads();
}
