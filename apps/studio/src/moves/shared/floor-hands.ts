/** Hands and forearms that bear her weight on the mat. */
import type { Hand, Spot } from '../../motion/types';

export const palmDown = (floor: Spot): Hand => ({ floor, elbow: [0.45, 0, -1] });

export const straightArm = (floor: Spot): Hand => ({ floor, elbow: [0.5, -0.2, -1], straight: true });

/** Rises straight off the mat, still flat, before it goes anywhere else. */
export const HAND_LIFTING: Hand = {
  aim: [0.03, -1, 0.02],
  bend: 36,
  elbow: [0.4, 0, -1],
  palm: 'down',
  fingers: 'front',
  curl: 0,
};

/** The wrist is thinner than the elbow, so a forearm slopes a little. */
export const forearmDown = (elbowAt: Spot, [x, z]: Spot = [0, 1]): Hand => ({
  elbowAt,
  forearm: [x, -0.05, z],
  fingers: [x, 0, z],
  palm: 'down',
});

export const onFingertips = ([x, z]: Spot): Hand => ({
  at: [x, 0.16, z],
  fingers: [0, -1, 0.62],
  palm: 'back',
  elbow: [0.5, 0, -1],
  curl: 0.22,
});
