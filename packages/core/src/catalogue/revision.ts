import { hashText } from '../random';
import type { Video } from './video';

/** Changes whenever what the video plays changes, and not with its title or tags. */
export function revisionOf({ durationSec, script, streamUrl }: Video): string {
  return hashText(JSON.stringify([durationSec, script ?? streamUrl])).toString(36);
}
