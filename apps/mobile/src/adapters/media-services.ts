import type { MediaServices } from '@/services/media';
import { catalogueSource } from './catalogue-source';
import { mediaFiles } from './media-files';
import { screenLock } from './screen-lock';
import { voice } from './voice';

export function mediaServices(serverUrl: string): MediaServices {
  return { catalogueSource: catalogueSource(serverUrl), mediaFiles: mediaFiles(), voice, screenLock };
}
