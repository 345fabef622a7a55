import { length } from '../math';
import { BALL_HEIGHT } from '../motion/foot';
import { WRIST_HEIGHT } from '../motion/hand';
import { KNEE_HEIGHT } from '../motion/leg';
import { SIDES, type Skeleton } from '../skeleton';
import { atMostMm, type Measure } from './measure';

const CONTACTS = [
  ['toes', BALL_HEIGHT],
  ['hand', WRIST_HEIGHT],
  ['shin', KNEE_HEIGHT],
] as const;

/** How far each planted foot, hand and knee has moved since it touched down. */
export function slides(skeletons: Skeleton[], index: number): Measure[] {
  return SIDES.flatMap((side) =>
    CONTACTS.flatMap(([bone, height]) => {
      const at = (i: number) => skeletons[i][`${bone}${side}`].position;
      const planted = (i: number) => i >= 0 && at(i).y < height + 0.001;
      if (!planted(index)) return [];
      let landed = index;
      while (planted(landed - 1)) landed--;
      return atMostMm(
        `${bone === 'shin' ? 'knee' : bone}${side} slides`,
        length(at(index).x - at(landed).x, at(index).z - at(landed).z),
        5,
      );
    }),
  );
}
