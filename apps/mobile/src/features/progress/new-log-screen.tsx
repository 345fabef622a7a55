import { addDays } from '@coach/core/calendar/date';
import { minutesOf } from '@coach/core/calendar/minutes';
import type { Video } from '@coach/core/catalogue/video';
import type { LogAnswer } from '@coach/core/records/log';
import { assumedStart } from '@coach/core/records/log-time';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { LogFields } from '@/logging/log-fields';
import { SaveLogButton } from '@/logging/save-log-button';
import { useLogForm } from '@/logging/use-log-form';
import { useLogActions } from '@/planning/log-actions';
import { useToday } from '@/planning/use-today';
import { newId } from '@/store/new-id';
import { useLeaveGuard } from '@/ui/leave-guard';
import { Screen } from '@/ui/screen';
import { SwitchRow } from '@/ui/switch-row';
import { TimeFields } from './time-fields';
import { useTimeForm } from './use-time-form';
import { WorkoutPicker } from './workout-picker';

export function NewLogScreen(): ReactNode {
  const { saveLog, dayFor } = useLogActions();
  const today = useToday();
  // One id for the screen, so that a double tap on Save makes one log.
  const [id] = useState(newId);
  const [yesterday] = useState(addDays(today, -1));
  const [video, setVideo] = useState<Video>();
  const [countsForDay, setCountsForDay] = useState(false);
  const form = useLogForm({});
  const when = useTimeForm({ date: yesterday, minutes: video ? String(minutesOf(video)) : '' });
  const guard = useLeaveGuard(form.isDirty || when.isDirty);
  const match = video && dayFor(video.id, when.draft.date);

  function save(answer: LogAnswer): boolean {
    if (!video || !when.time) return false;
    const isSaved = saveLog({
      ...answer,
      ...when.time,
      id,
      videoId: video.id,
      title: video.title,
      startedAt: assumedStart(when.time.date, new Date()),
      planDayId: countsForDay ? match?.day.id : undefined,
    });
    if (isSaved) guard.leave(() => router.dismissTo('/progress'));
    return isSaved;
  }

  return (
    <Screen
      title="Add an earlier workout"
      back
      narrow
      gap={20}
      footer={video && <SaveLogButton form={form} waitingFor={when.waitingFor} onSave={save} />}
    >
      <WorkoutPicker date={when.draft.date} value={video} onChange={setVideo} />
      {video && <TimeFields form={when} />}
      {match?.ask && (
        <SwitchRow title="Count as that day’s planned workout" on={countsForDay} onChange={setCountsForDay} />
      )}
      {video && <LogFields form={form} />}
      {guard.question}
    </Screen>
  );
}
