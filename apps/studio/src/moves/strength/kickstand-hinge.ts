import type { Pose } from '../../motion/types';
import { defineMove } from '../define';
import { reaching } from '../shared/arms';
import { foot, FROM_THE_SIDE, hinged } from '../shared/standing';
import { lowerThenLift } from '../shared/tempo';

function overFrontFoot(pitch: number): Pose {
  const pose = hinged(pitch);
  return { ...pose, at: [-0.045, pose.at[1], pose.at[2]], hands: reaching(14 - pitch / 4) };
}

export const move = defineMove({
  cues: ['Weight on your front foot', 'Hips back, back long', 'Keep your hips level'],
  instructions: [
    'Stand on one foot with the toes of the other resting just behind.',
    'Send your hips back and tip forward with a long back.',
    'Stop when you feel the back of your front thigh stretch.',
    'Press through your front heel to stand.',
  ],
  ...FROM_THE_SIDE,
  poses: {
    stand: { ...overFrontFoot(0), footL: foot(0.11, { z: -0.18, heel: 45, turn: 0 }), footR: foot(0.09) },
    halfway: overFrontFoot(34),
    low: overFrontFoot(68),
  },
  steps: lowerThenLift('stand', 'halfway', 'low'),
});
