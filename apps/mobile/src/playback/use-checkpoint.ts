import type { Checkpoint } from '@coach/core/records/checkpoint';
import { useEffect } from 'react';
import { useChangeRecords } from '@/store/use-records';
import { progressOf } from './checkpoints';
import type { PlaybackController } from './controller';

const SAVE_EVERY_SEC = 3;

/** Keeps the workout in her records as it plays, so that a killed app or a reloaded page carries on from there. */
export function useCheckpoint(checkpoint: Checkpoint, controller: PlaybackController): void {
  const change = useChangeRecords();

  useEffect(() => {
    let savedSec = 0;

    function save(): void {
      const progress = progressOf(controller);
      savedSec = progress.positionSec;
      // Another tab may have logged this workout already.
      change(({ logs }) =>
        logs.some(({ id }) => id === checkpoint.id) ? {} : { checkpoint: { ...checkpoint, ...progress } },
      );
    }

    save();
    return controller.state.subscribe((now, before) => {
      const hasMovedOn =
        now.positionSec !== before.positionSec && Math.abs(now.positionSec - savedSec) >= SAVE_EVERY_SEC;
      if (hasMovedOn || now.playing !== before.playing) save();
    });
  }, [change, checkpoint, controller]);
}
