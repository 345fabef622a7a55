import type { ReactNode } from 'react';
import { Stage } from '@/ui/stage';
import { VideoStill, type Cover } from './stills';

export function VideoThumbnail({ size = 56, ...cover }: Cover & { size?: 44 | 56 | 64 }): ReactNode {
  return (
    <Stage size={size}>
      <VideoStill {...cover} />
    </Stage>
  );
}
