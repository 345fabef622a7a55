import type { Video } from '@coach/core/catalogue/video';
import { isWorthKeeping, logOf, playedUnderHalf } from '@coach/core/playback/outcome';
import type { Checkpoint } from '@coach/core/records/checkpoint';
import type { LogAnswer } from '@coach/core/records/log';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { LogFields } from '@/logging/log-fields';
import { SaveLogButton } from '@/logging/save-log-button';
import { useLogForm } from '@/logging/use-log-form';
import { useLogActions } from '@/planning/log-actions';
import { useToday } from '@/planning/use-today';
import { useChangeRecords, useRecords } from '@/store/use-records';
import { useBrowserGuard } from '@/ui/browser-guard';
import { ConfirmSheet } from '@/ui/confirm-sheet';
import { formatMinutes } from '@/ui/format';
import { useHardwareBack } from '@/ui/hardware-back';
import { Section } from '@/ui/section';
import { Segmented } from '@/ui/segmented';
import { AfterWorkoutLayout } from './after-workout-layout';

interface Props {
  /** The workout as it stood when it ended. It need not be the stored one. */
  checkpoint: Checkpoint;
  /** Missing if the video has been withdrawn since. */
  video: Video | undefined;
  /** The length of her cut. */
  durationSec: number;
  /** Given while there is some of the workout left to go back to. */
  onResume?: () => void;
}

const COUNT_ANSWERS = [
  { value: true, label: 'Yes, count it' },
  { value: false, label: 'No, an extra' },
];

/** Asks how the workout went, saves her log and returns to Today. */
export function AfterWorkout({ checkpoint, video, durationSec, onResume }: Props): ReactNode {
  const name = useRecords(({ profile }) => profile?.displayName);
  const change = useChangeRecords();
  const { dayFor, saveLog } = useLogActions();
  const isUnderHalf = playedUnderHalf(checkpoint, durationSec);
  const form = useLogForm({ completed: !isUnderHalf, playedUnderHalf: isUnderHalf });
  const [countsForDay, setCountsForDay] = useState<boolean>();
  const [askingTo, setAskingTo] = useState<'leave' | 'resume'>();

  const title = video?.title ?? 'Workout';
  const match = dayFor(checkpoint.videoId, checkpoint.date, checkpoint.planDayId);
  const mustAsk = match?.ask === true && form.draft.completed;
  const question =
    checkpoint.date === useToday() ? "Count as today's workout?" : "Count as that day's workout?";

  function save(answer: LogAnswer): boolean {
    const planDayId = match && (!match.ask || countsForDay) ? match.day.id : undefined;
    const saved = saveLog(logOf(checkpoint, title, answer, planDayId));
    if (saved) router.dismissTo('/');
    return saved;
  }

  function discard(): void {
    change((records) => (records.checkpoint?.id === checkpoint.id ? { checkpoint: null } : {}));
    setAskingTo(undefined);
    router.dismissTo('/');
  }

  const leave = form.isDirty || isWorthKeeping(checkpoint) ? () => setAskingTo('leave') : discard;
  const resume = onResume && form.isDirty ? () => setAskingTo('resume') : onResume;
  useHardwareBack(resume ?? leave);
  useBrowserGuard(form.isDirty, leave);

  return (
    <AfterWorkoutLayout
      heading={`${isUnderHalf ? 'Every bit counts' : 'Nicely done'}${name ? `, ${name}` : ''}`}
      summary={`${title} · ${formatMinutes(checkpoint.playedSec)}`}
      onResume={resume}
      onLeave={leave}
      footer={
        <>
          {mustAsk && (
            <Section title={question}>
              <Segmented
                label={question}
                options={COUNT_ANSWERS}
                value={countsForDay}
                onChange={setCountsForDay}
              />
            </Section>
          )}
          <SaveLogButton
            form={form}
            waitingFor={
              mustAsk && countsForDay === undefined ? 'Say whether it counts for your plan.' : undefined
            }
            onSave={save}
          />
        </>
      }
    >
      <LogFields form={form} />
      {askingTo === 'leave' && (
        <ConfirmSheet
          title="Leave without saving?"
          message="This workout won’t be in your history."
          confirmLabel="Discard workout"
          danger
          onConfirm={discard}
          onClose={() => setAskingTo(undefined)}
        />
      )}
      {askingTo === 'resume' && onResume && (
        <ConfirmSheet
          title="Carry on with your workout?"
          message="What you’ve entered here won’t be kept. I’ll ask again at the end."
          confirmLabel="Carry on"
          onConfirm={onResume}
          onClose={() => setAskingTo(undefined)}
        />
      )}
    </AfterWorkoutLayout>
  );
}
