import type { Catalogue } from '@coach/core/catalogue/catalogue';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { AfterWorkout } from '@/playback/after-workout';
import { useWorkout } from '@/playback/use-workout';
import { useRecordStore } from '@/store/use-records';
import { ConfirmSheet } from '@/ui/confirm-sheet';
import { useEndSession } from '../connection/use-end-session';
import type { Seat } from '../seat';
import { LivePlayer } from './live-player';
import { startingPoint } from './starting-point';
import { useGoSolo } from './use-go-solo';
import { useSharedPlayback } from './use-shared-playback';

/** From the host's first play to her own log. */
export function LiveWorkout({ seat, catalogue }: { seat: Seat; catalogue: Catalogue }): ReactNode {
  const store = useRecordStore();
  const goSolo = useGoSolo();
  const [start] = useState(() => startingPoint(seat, store.records().checkpoint));
  const workout = useWorkout(start.checkpoint, seat.video, catalogue, start.playing);
  const { playback, stopped } = workout;
  const controls = useSharedPlayback(seat, playback, stopped);
  const [ending, setEnding] = useState(false);
  const hosting = seat.role === 'host';

  const endSession = useEffectEvent(useEndSession(seat.sessionId));
  useEffect(() => {
    if (hosting && stopped) endSession();
  }, [hosting, stopped]);

  function continueSolo(positionSec = playback.controller.position()): void {
    controls.pause();
    goSolo({ ...workout.current(), positionSec });
  }

  if (stopped) {
    return (
      <AfterWorkout
        checkpoint={workout.current()}
        video={seat.video}
        durationSec={playback.durationSec}
        onResume={hosting ? undefined : workout.resume}
      />
    );
  }
  return (
    <>
      <LivePlayer
        seat={seat}
        playback={playback}
        controls={controls}
        onEase={workout.ease}
        onSolo={continueSolo}
        onClose={hosting ? () => setEnding(true) : workout.stop}
      />
      {ending && (
        <ConfirmSheet
          title="End the session?"
          message="You’ll log what you did, and your friend can carry on by herself."
          confirmLabel="End session"
          cancelLabel="Keep going"
          onConfirm={workout.stop}
          onClose={() => setEnding(false)}
        />
      )}
    </>
  );
}
