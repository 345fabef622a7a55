import type { Video } from '@coach/core/catalogue/video';
import type { ReactNode } from 'react';
import { VideoThumbnail } from '@/media/video-thumbnail';
import { formatMinutes } from '@/ui/format';
import { LEVEL_LABEL } from '@/ui/labels';
import { Row } from '@/ui/row';

/** A live workout keeps its standard time slots, so its listed length is its real one. */
export function WorkoutRow({ video }: { video: Video }): ReactNode {
  return (
    <Row
      leading={<VideoThumbnail video={video} />}
      title={video.title}
      detail={`${formatMinutes(video.durationSec)} · ${LEVEL_LABEL[video.level]}`}
    />
  );
}
