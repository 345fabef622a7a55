import type { Video } from '@coach/core/catalogue/video';
import type { ReactNode } from 'react';
import { CATEGORY_LOOK } from '@/ui/category';
import { factsLine, formatMinutes } from '@/ui/format';
import { LEVEL_LABEL } from '@/ui/labels';
import { Row, type RowProps } from '@/ui/row';
import { VideoThumbnail } from './video-thumbnail';

interface Props extends Partial<RowProps> {
  video: Video;
  /** The length of her cut, where that is known. */
  lengthSec?: number;
}

export function VideoRow({ video, lengthSec = video.durationSec, ...row }: Props): ReactNode {
  const facts = [CATEGORY_LOOK[video.category].label, formatMinutes(lengthSec), LEVEL_LABEL[video.level]];
  return (
    <Row title={video.title} detail={factsLine(facts)} leading={<VideoThumbnail video={video} />} {...row} />
  );
}
