import { longDate } from '@coach/core/calendar/format';
import { minutesOf } from '@coach/core/calendar/minutes';
import type { LogAnswer, WorkoutLog } from '@coach/core/records/log';
import { assumedStart } from '@coach/core/records/log-time';
import { router } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { LogFields } from '@/logging/log-fields';
import { SaveLogButton } from '@/logging/save-log-button';
import { useLogForm } from '@/logging/use-log-form';
import { useVideo } from '@/media/catalogue';
import { videoRoute } from '@/media/video-routes';
import { VideoThumbnail } from '@/media/video-thumbnail';
import { useLogActions } from '@/planning/log-actions';
import { ConfirmSheet } from '@/ui/confirm-sheet';
import { IconButton } from '@/ui/icon-button';
import { useLeaveGuard } from '@/ui/leave-guard';
import { Row } from '@/ui/row';
import { Screen } from '@/ui/screen';
import { TimeFields } from './time-fields';
import { useTimeForm } from './use-time-form';

const toProgress = (): void => router.dismissTo('/progress');

export function LogEditor({ log }: { log: WorkoutLog }): ReactNode {
  const { saveLog, deleteLog } = useLogActions();
  const video = useVideo(log.videoId);
  const form = useLogForm(log);
  const when = useTimeForm({ date: log.date, minutes: String(minutesOf(log)) }, log);
  const guard = useLeaveGuard(form.isDirty || when.isDirty);
  const [isDeleting, setIsDeleting] = useState(false);

  function save(answer: LogAnswer): boolean {
    const now = new Date();
    const startedAt = when.draft.date === log.date ? log.startedAt : assumedStart(when.draft.date, now);
    const isSaved = saveLog({ ...log, ...answer, ...when.time, startedAt, editedAt: now.toISOString() });
    if (isSaved) guard.leave(toProgress);
    return isSaved;
  }

  function remove(): void {
    setIsDeleting(false);
    if (deleteLog(log.id)) guard.leave(toProgress);
  }

  return (
    <Screen
      title="Your workout"
      back
      narrow
      gap={20}
      action={
        <IconButton icon={Trash} color="danger" label="Delete workout" onPress={() => setIsDeleting(true)} />
      }
      footer={<SaveLogButton form={form} label="Save changes" waitingFor={when.waitingFor} onSave={save} />}
    >
      <Row
        title={log.title}
        detail={log.liveSessionId ? `${longDate(log.date)} · With a friend` : longDate(log.date)}
        leading={<VideoThumbnail video={video} />}
        chevron={video !== undefined}
        onPress={video && (() => router.push(videoRoute('/video', video.id)))}
      />
      <TimeFields form={when} />
      <LogFields form={form} />
      {guard.question}
      {isDeleting && (
        <ConfirmSheet
          title="Delete this workout?"
          message="It will leave your history and your charts, and no longer count for your plan."
          confirmLabel="Delete"
          danger
          onConfirm={remove}
          onClose={() => setIsDeleting(false)}
        />
      )}
    </Screen>
  );
}
