import type { CalendarDate } from '@coach/core/calendar/date';
import { nearbyDate } from '@coach/core/calendar/nearby-date';
import type { WorkoutLog } from '@coach/core/records/log';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useVideo } from '@/media/catalogue';
import { VideoThumbnail } from '@/media/video-thumbnail';
import { factsLine, formatMinutes } from '@/ui/format';
import { Row } from '@/ui/row';

export const HISTORY_ROW_HEIGHT = 72;

export function HistoryRow({ log, today }: { log: WorkoutLog; today: CalendarDate }): ReactNode {
  const video = useVideo(log.videoId);
  const facts = [nearbyDate(log.date, today), formatMinutes(log.durationSec), `Effort ${log.effort}`];
  if (!log.completed) facts.push('Stopped early');
  if (log.liveSessionId) facts.push('With a friend');
  return (
    <Row
      title={log.title}
      detail={factsLine(facts)}
      leading={<VideoThumbnail video={video} />}
      chevron
      onPress={() => router.push(`/log/${log.id}`)}
    />
  );
}
