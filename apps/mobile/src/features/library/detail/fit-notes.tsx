import { audiencesOf } from '@coach/core/catalogue/audience';
import type { Video } from '@coach/core/catalogue/video';
import { suitabilityOf } from '@coach/core/cut/suitability';
import type { Swap } from '@coach/core/cut/timeline';
import { listed } from '@coach/core/catalogue/words';
import { EQUIPMENT, LIMITS, type Limit } from '@coach/core/profile/fit';
import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Eye from 'lucide-react-native/icons/eye';
import Repeat from 'lucide-react-native/icons/repeat-2';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useCatalogue } from '@/media/catalogue';
import { useRecords } from '@/store/use-records';
import { plural } from '@/ui/format';
import { Note } from '@/ui/note';

/** Each follows the word "for". */
const LIMIT_PHRASE: Record<Limit, string> = {
  no_jumping: 'a workout without jumps',
  knees: 'your knees',
  wrists: 'your wrists',
  lower_back: 'your lower back',
  low_bone_density: 'your bones',
  pregnant: 'pregnancy',
  postpartum: 'recovery after birth',
};

const forLimits = (limits: Limit[]): string => `for ${listed(limits.map((limit) => LIMIT_PHRASE[limit]))}`;

const CHANGE_EQUIPMENT = { label: 'My equipment', onPress: () => router.push('/settings/fit') };

function tally<Reason extends Swap['reason']>(
  swaps: Swap[],
  among: readonly Reason[],
): { count: string; reasons: Reason[] } {
  const reasons = among.filter((reason) => swaps.some((swap) => swap.reason === reason));
  const moves = swaps
    .filter((swap) => reasons.some((reason) => reason === swap.reason))
    .map((swap) => swap.from);
  return { count: plural(new Set(moves).size, 'move'), reasons };
}

/** Says how many moves of an animated workout were swapped, and why. */
export function SwapNotes({ swaps }: { swaps: Swap[] }): ReactNode {
  const limits = tally(swaps, LIMITS);
  const equipment = tally(swaps, EQUIPMENT);
  const easier = tally(swaps, ['easier']);
  return (
    <>
      {easier.reasons.length > 0 && <Note icon={Repeat}>{`${easier.count} swapped for an easier day.`}</Note>}
      {limits.reasons.length > 0 && (
        <Note icon={Repeat}>{`${limits.count} swapped ${forLimits(limits.reasons)}.`}</Note>
      )}
      {equipment.reasons.length > 0 && (
        <Note icon={Repeat} action={CHANGE_EQUIPMENT}>
          {`${equipment.count} swapped, as you have no ${listed(equipment.reasons, 'or')}.`}
        </Note>
      )}
    </>
  );
}

/** Says whether a filmed video, which cannot be cut, suits her as it is, and what choosing it gives away. */
export function FilmNotes({ video }: { video: Video }): ReactNode {
  const fit = useRecords((records) => records.fit);
  const { limits, missingEquipment } = suitabilityOf(video, useCatalogue().moveById, fit);
  return (
    <>
      {(audiencesOf(video).length > 0 || fit.limits.length > 0) && (
        <Note icon={Eye}>Streaming or downloading this video tells our server which one you chose.</Note>
      )}
      {limits.length > 0 && (
        <Note icon={TriangleAlert}>
          {`This video is filmed, so I can’t swap its moves. It isn’t marked as suitable ${forLimits(limits)}, so I keep it out of your plan.`}
        </Note>
      )}
      {limits.length === 0 && fit.limits.length > 0 && (
        <Note icon={Check}>{`This video is marked as suitable ${forLimits(fit.limits)}.`}</Note>
      )}
      {missingEquipment.length > 0 && (
        <Note icon={Dumbbell} action={CHANGE_EQUIPMENT}>
          {`You have no ${listed(missingEquipment, 'or')}, so I keep this video out of your plan.`}
        </Note>
      )}
    </>
  );
}
