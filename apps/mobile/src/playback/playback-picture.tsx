import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { DownloadProblem } from '@/media/downloads';
import { VideoPicture } from '@/media/video-picture';
import { Button } from '@/ui/button';
import { ProgressBar } from '@/ui/progress-bar';
import { Spinner } from '@/ui/spinner';
import { Stack } from '@/ui/stack';
import { Surface } from '@/ui/surface';
import { Text } from '@/ui/text';
import { usePlaybackState, type Playback } from './use-playback';

const ADVICE: Record<DownloadProblem, string> = {
  network: 'Check your connection, then try again.',
  storage: 'This device is short of space. Free some, then try again.',
};

function Notice({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView tabIndex={0} style={StyleSheet.absoluteFill} contentContainerStyle={styles.centre}>
      <Surface gap={12} style={styles.notice}>
        {children}
      </Surface>
    </ScrollView>
  );
}

function LoadState({ playback }: { playback: Playback }): ReactNode {
  const { load, retry } = playback;
  const hasPlayerFailed = usePlaybackState(playback, ({ failed }) => failed);
  const isWaiting = usePlaybackState(playback, ({ playing, buffering }) => playing && buffering);

  if (load.status === 'failed' || hasPlayerFailed) {
    return (
      <Notice>
        <Stack role="alert" gap={4}>
          <Text variant="heading" centered>
            Couldn&apos;t load video
          </Text>
          <Text variant="small" color="muted" centered>
            {ADVICE[load.status === 'failed' ? load.problem : 'network']}
          </Text>
        </Stack>
        <Button label="Retry" onPress={retry} />
      </Notice>
    );
  }
  if (load.status === 'downloading') {
    return (
      <Notice>
        <Text variant="heading" centered>
          Getting the moves ready
        </Text>
        <ProgressBar label="Downloading the moves" value={load.fraction} />
        <Text variant="small" color="muted" centered>
          {Math.round(load.fraction * 100)}% downloaded. This happens only once.
        </Text>
      </Notice>
    );
  }
  if (load.status === 'ready' && !isWaiting) return null;
  return (
    <View style={[StyleSheet.absoluteFill, styles.centre, styles.passive]}>
      <Spinner label="Loading the video" />
    </View>
  );
}

/** Fills its parent with the video or, until it plays, with why it does not. */
export function PlaybackPicture({ playback }: { playback: Playback }): ReactNode {
  const { load, timeline, controller } = playback;
  return (
    <>
      {load.status === 'ready' && (
        <VideoPicture uri={load.file.uri} hasSound={!timeline} drive={controller.attach} />
      )}
      <LoadState playback={playback} />
    </>
  );
}

const styles = StyleSheet.create({
  centre: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: 20 },
  notice: { width: '100%', maxWidth: 320 },
  passive: { pointerEvents: 'none' },
});
