import type { VideoView } from 'expo-video';

/**
 * The player's own play() drops the browser's promise, which rejects whenever a pause comes first or autoplay
 * is refused. The video then stays paused, which is all that a caller needs to see.
 */
export function startPlaying({ view }: { view: VideoView | null }): void {
  const element = view?.nativeRef.current as HTMLVideoElement | undefined;
  element?.play().catch(() => {});
}
