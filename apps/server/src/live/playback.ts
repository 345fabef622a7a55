import type { PhoneMessage, Playback } from '@coach/core/live/messages';

/** Enough for a first position: the next heartbeat is at most a second away. */
const NEAR_ENOUGH_SEC = 0.5;

export function positionAt({ playing, positionSec, sentAt }: Playback, time: number): number {
  return playing ? positionSec + (time - sentAt) / 1000 : positionSec;
}

export function playbackAfter(
  before: Playback | null,
  message: Extract<PhoneMessage, { type: 'cmd' | 'sync' }>,
): Playback {
  const { positionSec, sentAt } = message;
  if (message.type === 'sync') return { playing: message.playing, positionSec, sentAt };
  const playing = message.action === 'seek' ? (before?.playing ?? false) : message.action === 'play';
  return { playing, positionSec, sentAt };
}

/** Most heartbeats only confirm what is stored, and so cost no write. */
export function foretells(stored: Playback | null, next: Playback): boolean {
  if (stored?.playing !== next.playing) return false;
  return Math.abs(positionAt(stored, next.sentAt) - next.positionSec) < NEAR_ENOUGH_SEC;
}
