import type { Pose, Spot } from '../../motion/types';
import { defineMove } from '../define';
import { palmDown, straightArm } from '../shared/floor-hands';
import { KNEE_PASSING, LONG_DOG, PLANK_KNEE, TOES_TUCKED, UNDER_SHOULDERS } from '../shared/plank';

const WIDE: Spot = [0.3, UNDER_SHOULDERS];

const LANDED: Pose = {
  at: [0, 0.21, 0.075],
  pelvis: { pitch: 58 },
  spine: { bend: -14 },
  footL: { ankle: [-0.11, 0.08, 0.19], knee: [0.6, -0.15, 1], point: 45, sickle: 12 },
  footR: PLANK_KNEE,
  hands: palmDown(WIDE),
};

export const move = defineMove({
  cues: ['Keep your hips level', 'Back leg long', 'No strain in your knee'],
  instructions: [
    'From downward dog or all fours, bring one knee forward behind the wrist on that side.',
    'Angle the shin across the mat and stretch your other leg straight back.',
    'Let your hips sink, with a cushion under the front one if it is high, and lift your chest.',
    'Breathe slowly. Come out if you feel it in your knee.',
  ],
  camera: { yaw: 58, pitch: 18 },
  poses: {
    dog: { ...LONG_DOG, hands: straightArm(WIDE) },
    passing: { ...KNEE_PASSING, at: [0, 0.63, -0.06], pelvis: { pitch: 93.5 }, hands: palmDown(WIDE) },
    placing: {
      at: [0, 0.4, 0.05],
      pelvis: { pitch: 73 },
      spine: { bend: 12 },
      footL: { ankle: [-0.04, 0.12, 0.04], knee: [0.25, -0.3, 1], point: 45 },
      footR: TOES_TUCKED,
      hands: palmDown(WIDE),
    },
    landed: LANDED,
    pigeon: {
      ...LANDED,
      at: [0, 0.17, 0.09],
      pelvis: { pitch: 54 },
      spine: { bend: -24 },
      head: { neck: -10, chin: -6 },
      footL: { ankle: [-0.12, 0.2], knee: [0.6, -0.23, 1], point: 45, sickle: 12 },
      footR: { ...PLANK_KNEE, heel: 160 },
    },
  },
  steps: [
    { to: 'passing', seconds: 0.8, pass: true },
    { to: 'placing', seconds: 0.7, pass: true },
    { to: 'landed', seconds: 0.9, pass: true },
    { to: 'pigeon', seconds: 0.8 },
  ],
});
