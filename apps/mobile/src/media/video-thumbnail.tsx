import type { Video } from '@coach/core/catalogue/video';
import type { ReactNode } from 'react';
import { Stage } from '@/ui/stage';
import { VideoStill } from './stills';

export function VideoThumbnail({ video, size = 56 }: { video: Video | undefined; size?: 44 | 56 | 64 }): ReactNode {
  return (
    <Stage size={size}>
      <VideoStill video={video} />
    </Stage>
  );
}
