import type { MediaServices } from '@/services/media';
import { mediaServer } from './media-server';
import { mediaFiles } from './media-files';
import { screenLock } from './screen-lock';
import { voice } from './voice';

export function mediaServices(serverUrl: string): MediaServices {
  return { mediaServer: mediaServer(serverUrl), mediaFiles: mediaFiles(), voice, screenLock };
}
