import type { VideoPlayer, VideoView } from 'expo-video';

export function startPlaying({ player }: { player: VideoPlayer; view: VideoView | null }): void {
  player.play();
}
