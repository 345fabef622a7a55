import type { Video } from '@coach/core/catalogue/video';
import type { ReactNode } from 'react';
import { VideoStill } from '@/media/stills';
import { formatMinutes } from '@/ui/format';
import { LEVEL_LABEL } from '@/ui/labels';
import { Row } from '@/ui/row';
import { Stage } from '@/ui/stage';

/** A live workout keeps its standard time slots, so its listed length is its real one. */
export function WorkoutRow({ video }: { video: Video }): ReactNode {
  const still = (
    <Stage size={56}>
      <VideoStill video={video} />
    </Stage>
  );
  return (
    <Row
      leading={still}
      title={video.title}
      detail={`${formatMinutes(video.durationSec)} · ${LEVEL_LABEL[video.level]}`}
    />
  );
}
