import type { Move } from '@coach/core/catalogue/move';
import { isWorkout, type Video } from '@coach/core/catalogue/video';
import { cut } from '@coach/core/cut/cut';
import { descriptionOf } from '@coach/core/cut/description';
import { outlineOf } from '@coach/core/cut/outline';
import { equipmentFor } from '@coach/core/workout/equipment';
import { useMemo, useState, type ReactNode } from 'react';
import { useCatalogue, useVideo } from '@/media/catalogue';
import { COVER_RATIO, VideoStill } from '@/media/stills';
import { useStitchAhead } from '@/media/use-stitch-ahead';
import { useVideoRoute } from '@/media/video-routes';
import { OverCapsNote } from '@/planning/caps-note';
import { LaterDayNote } from '@/planning/later-day-note';
import { useRoutedCut } from '@/planning/use-routed-cut';
import { useRecords } from '@/store/use-records';
import { CATEGORY_LOOK } from '@/ui/category';
import { useLayout } from '@/ui/layout';
import { MissingWorkout } from '@/ui/missing-workout';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { Sheet } from '@/ui/sheet';
import { Stage } from '@/ui/stage';
import { Text } from '@/ui/text';
import { DetailStage, HeartButton } from './detail-stage';
import { FilmDownload } from './film-download';
import { FilmNotes, SwapNotes } from './fit-notes';
import { MoveGuide } from './move-guide';
import { MoveList } from './move-list';
import { StartButtons } from './start-buttons';
import { TwoPanes } from './two-panes';
import { VideoFacts } from './video-facts';

function VideoDetail({ video }: { video: Video }): ReactNode {
  const catalogue = useCatalogue();
  const { size, short } = useLayout();
  const fit = useRecords((records) => records.fit);
  const { day, choices } = useRoutedCut();
  const [shown, setShown] = useState<Move>();
  const timeline = useMemo(
    () => (isWorkout(video) ? cut(video, catalogue, { ...choices, fit }) : undefined),
    [video, catalogue, fit, choices],
  );
  const stitchNow = useStitchAhead(timeline);
  const description =
    timeline && isWorkout(video) ? descriptionOf(video, catalogue, timeline) : video.description;

  const buttons = <StartButtons video={video} onStart={stitchNow} />;
  const contents = (
    <>
      <VideoFacts
        level={video.level}
        durationSec={(timeline ?? video).durationSec}
        equipment={timeline ? equipmentFor(timeline.segments.map(({ move }) => move)) : video.equipment}
      />
      {description !== '' && <Text color="muted">{description}</Text>}
      {day && <LaterDayNote day={day} />}
      <OverCapsNote video={video} />
      {timeline ? <SwapNotes swaps={timeline.swaps} /> : <FilmNotes video={video} />}
      {timeline ? (
        <MoveList passages={outlineOf(timeline, video.category)} onShow={setShown} />
      ) : (
        <FilmDownload video={video} />
      )}
    </>
  );

  if (size === 'laptop') {
    const preview = shown ? (
      <Section title={shown.name}>
        <MoveGuide move={shown} />
      </Section>
    ) : (
      <Stage radius="panel" style={{ aspectRatio: COVER_RATIO }}>
        <VideoStill video={video} swaps={timeline?.swaps} />
      </Stage>
    );
    return (
      <Screen
        title={video.title}
        label={CATEGORY_LOOK[video.category].label}
        back
        action={<HeartButton video={video} />}
        scroll={false}
      >
        <TwoPanes list={contents} preview={preview} footer={buttons} />
      </Screen>
    );
  }
  return (
    <Screen
      title={video.title}
      hero={<DetailStage video={video} swaps={timeline?.swaps} />}
      footer={short ? undefined : buttons}
    >
      <Text variant="display" level={1}>
        {video.title}
      </Text>
      {short && buttons}
      {contents}
      {shown && (
        <Sheet title={shown.name} onClose={() => setShown(undefined)}>
          <MoveGuide move={shown} />
        </Sheet>
      )}
    </Screen>
  );
}

export function VideoScreen(): ReactNode {
  const { videoId } = useVideoRoute();
  const video = useVideo(videoId);
  return video ? <VideoDetail key={videoId} video={video} /> : <MissingWorkout />;
}
