/** Sitting on the chair, which stands in the middle of the room facing the front. */
import { SEAT } from '../../model/chair';
import type { ChairPlace } from '../../model/kit';
import type { Hand, Pose } from '../../motion/types';
import { palmOnThigh } from './hands';

export const CHAIR: ChairPlace = { at: [0, 0] };

/** Height of her hip joints when she sits. */
export const SITTING_HEIGHT = SEAT.height + 0.087;

export const HOLDING_SEAT: Hand = {
  at: [SEAT.halfWidth + 0.018, SEAT.height + 0.03, 0.05],
  palm: 'in',
  fingers: [0.06, -1, 0.1],
  elbow: [0.2, 0, -1],
  curl: 0.2,
};

/** Tall and clear of the backrest, with her ankles under her knees. */
export const SEATED = {
  at: [0, SITTING_HEIGHT, 0.03],
  feet: { at: [0.125, 0, 0.57], turn: 5 },
  hands: palmOnThigh(0.68),
} satisfies Pose;

/** On the front of the seat, which frees her legs. */
export const PERCHED = {
  ...SEATED,
  at: [0, SITTING_HEIGHT, 0.15],
  feet: { at: [0.125, 0, 0.68], turn: 5 },
} satisfies Pose;
