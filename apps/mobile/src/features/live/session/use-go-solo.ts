import type { Checkpoint } from '@coach/core/records/checkpoint';
import { router } from 'expo-router';
import { resumeRoute } from '@/playback/checkpoints';
import { useChangeRecords } from '@/store/use-records';

/** Hands a workout over to the Player, at the same position and with the session's id still on its log. */
export function useGoSolo(): (checkpoint: Checkpoint) => void {
  const change = useChangeRecords();
  return (shared) => {
    const checkpoint = { ...shared, together: false };
    if (change(() => ({ checkpoint }))) router.replace(resumeRoute(checkpoint));
  };
}
