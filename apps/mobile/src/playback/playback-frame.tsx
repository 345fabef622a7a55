import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import { useHardwareBack } from '@/ui/hardware-back';
import { useLayout } from '@/ui/layout';
import { Page } from '@/ui/page';
import { useShortcuts } from './shortcuts';
import { useKeepAwake } from './use-keep-awake';
import type { Playback } from './use-playback';
import { useSpokenCues } from './use-spoken-cues';

interface Props extends ViewProps {
  playback: Playback;
  onClose: () => void;
  statusBar: 'light' | 'dark';
}

/** What every screen that plays a workout does: it speaks, stays awake, and is left only through `onClose`. */
export function PlaybackFrame({ playback, onClose, statusBar, children, ...view }: Props): ReactNode {
  const { landscape } = useLayout();
  useKeepAwake();
  useSpokenCues(playback);
  useHardwareBack(onClose);
  useShortcuts({ Escape: onClose });

  return (
    <Page title={playback.video.title} onAccessibilityEscape={onClose} {...view}>
      <StatusBar style={statusBar} hidden={landscape} />
      {children}
    </Page>
  );
}
