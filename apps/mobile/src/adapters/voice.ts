import { speak, stop } from 'expo-speech';
import type { Voice } from '@/services/media';

export const voice: Voice = {
  // On iOS this shares the video's audio session, which mixes with her music and ignores the silent switch.
  say: (text) => speak(text, { language: 'en' }),
  stop: () => void stop(),
};
