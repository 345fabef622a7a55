import type { PhoneMessage, Playback } from './messages';

/** What only the host may say. */
export type Steering = Extract<PhoneMessage, { type: 'cmd' | 'sync' }>;

/** Where the host's video is at a time on the server's clock. */
export function positionAt({ playing, positionSec, sentAt }: Playback, serverTime: number): number {
  return playing ? Math.max(0, positionSec + (serverTime - sentAt) / 1000) : positionSec;
}

export function playbackAfter(before: Playback | null, message: Steering): Playback {
  const { positionSec, sentAt } = message;
  if (message.type === 'sync') return { playing: message.playing, positionSec, sentAt };
  const playing = message.action === 'seek' ? (before?.playing ?? false) : message.action === 'play';
  return { playing, positionSec, sentAt };
}
