import { narrator } from '@coach/core/playback/narration';
import { useEffect } from 'react';
import { useServices } from '@/services/services';
import { useRecords } from '@/store/use-records';
import { usePlaybackState, type Playback } from './use-playback';

export function useSpokenCues(playback: Playback): void {
  const { timeline, controller } = playback;
  const { voice } = useServices();
  const isMuted = useRecords(({ preferences }) => preferences.voiceMuted);
  const isPlaying = usePlaybackState(playback, ({ playing }) => playing);

  useEffect(() => {
    if (!timeline || isMuted || !isPlaying) return;
    const speechAt = narrator(timeline);
    const unsubscribe = controller.state.subscribe(({ positionSec, buffering }) => {
      if (buffering) return;
      const { interrupts, texts } = speechAt(positionSec);
      if (interrupts) voice.stop();
      for (const text of texts) voice.say(text);
    });
    return () => {
      unsubscribe();
      voice.stop();
    };
  }, [timeline, controller, voice, isMuted, isPlaying]);
}
