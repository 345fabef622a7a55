import type { Hand, Pose, Spot } from '../../motion/types';
import { defineMove } from '../define';
import { BURPEE } from '../shared/burpee';
import { palmDown } from '../shared/floor-hands';
import { PLANK, PLANK_LEG, TOES_TUCKED, UNDER_SHOULDERS } from '../shared/plank';

const STEP_SECONDS = 0.5;
/** Where her hands land, from beside her feet out to the plank. */
const [NEAR, SECOND, THIRD, FAR] = [-0.4, -0.1, 0.2, UNDER_SHOULDERS];

const planted = (z: number): Hand => palmDown([0.17, z]);
const lifted = (z: number): Hand => ({
  at: [0.17, 0.075, z],
  palm: 'down',
  fingers: [0, -0.33, 1],
  elbow: [0.8, -0.2, -1],
  curl: 0,
});

/** Her hips at about this height and distance, on straight legs. */
function walking([y, z]: Spot, pitch: number, bend: number, heel: number): Pose {
  return { at: [0, y, z], pelvis: { pitch }, spine: { bend }, feet: { ...PLANK_LEG, heel } };
}

const WAY_OUT = ['toSecond', 'second', 'toThird', 'third', 'toFar', 'far', 'closing'] as const;
const through = (to: (typeof WAY_OUT)[number]) => ({ to, seconds: STEP_SECONDS / 2, pass: true });

export const move = defineMove({
  cues: ['Walk your hands out', 'Keep your hips steady', 'Bend your knees if needed'],
  instructions: [
    'Stand tall, then fold forward and put your hands on the floor, bending your knees as needed.',
    'Walk your hands out to a plank.',
    'Pause with your body in one line.',
    'Walk your hands back to your feet and stand up.',
  ],
  camera: { yaw: 76, pitch: 8 },
  still: 'third',
  poses: {
    stand: { at: [0, 0.908, -0.84], feet: { ...TOES_TUCKED, heel: 0 } },
    folding: {
      at: [0, 0.88, -0.98],
      pelvis: { pitch: 66 },
      spine: { bend: 22 },
      hands: BURPEE.lowering.hands,
    },
    folded: { at: [0, 0.86, -0.85], pelvis: { pitch: 116 }, spine: { bend: 40 }, hands: planted(NEAR) },
    toSecond: { ...walking([0.9, -0.72], 124, 33, 4), handL: lifted(-0.25), handR: planted(NEAR) },
    second: { ...walking([0.885, -0.56], 129.5, 24, 12), handL: planted(SECOND), handR: planted(NEAR) },
    toThird: { ...walking([0.865, -0.45], 125, 17, 22), handL: planted(SECOND), handR: lifted(SECOND) },
    third: { ...walking([0.81, -0.335], 123.5, 11, 34), handL: planted(SECOND), handR: planted(THIRD) },
    toFar: { ...walking([0.745, -0.21], 113.5, 7, 46), handL: lifted(0.24), handR: planted(THIRD) },
    far: { ...walking([0.66, -0.09], 106.5, 4, 58), handL: planted(FAR), handR: planted(THIRD) },
    closing: { ...walking([0.56, -0.01], 92.5, 2, 68), handL: planted(FAR), handR: lifted(0.37) },
    plank: PLANK,
  },
  steps: [
    { to: 'folding', seconds: 0.7, pass: true },
    { to: 'folded', seconds: 0.7 },
    ...WAY_OUT.map(through),
    { to: 'plank', seconds: 0.4, hold: 0.4 },
    ...WAY_OUT.toReversed().map(through),
    { to: 'folded', seconds: 0.35 },
    { to: 'folding', seconds: 0.7, pass: true },
    { to: 'stand', seconds: 0.7, hold: 0.25 },
  ],
});
