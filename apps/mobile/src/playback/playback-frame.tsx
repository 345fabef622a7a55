import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import { useServices } from '@/services/services';
import { useHardwareBack } from '@/ui/hardware-back';
import { useLayout } from '@/ui/layout';
import { Page } from '@/ui/page';
import { useShortcuts } from './shortcuts';
import type { Playback } from './use-playback';
import { useSpokenCues } from './use-spoken-cues';

interface Props extends ViewProps {
  playback: Playback;
  onClose: () => void;
  statusBar: 'light' | 'dark';
}

/** What every screen that plays a workout does: it speaks, stays awake, and is left only through `onClose`. */
export function PlaybackFrame({ playback, onClose, statusBar, children, ...view }: Props): ReactNode {
  const { screenLock } = useServices();
  const { landscape } = useLayout();
  useEffect(() => screenLock.keepAwake(), [screenLock]);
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
