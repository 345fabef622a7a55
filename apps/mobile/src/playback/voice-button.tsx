import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import type { ReactNode } from 'react';
import { useChangeRecords, useRecords } from '@/store/use-records';
import { IconButton } from '@/ui/icon-button';

export function VoiceButton(): ReactNode {
  const isMuted = useRecords(({ preferences }) => preferences.voiceMuted);
  const change = useChangeRecords();
  return (
    <IconButton
      icon={isMuted ? VolumeX : Volume2}
      label={isMuted ? 'Unmute spoken cues' : 'Mute spoken cues'}
      onPress={() => change(({ preferences }) => ({ preferences: { ...preferences, voiceMuted: !isMuted } }))}
    />
  );
}
