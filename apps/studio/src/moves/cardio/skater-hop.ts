import { defineMove } from '../define';
import { skating } from '../shared/arms';
import { foot } from '../shared/standing';

const landing = (heel: number) => foot(0.48, { z: 0.2, heel, turn: 10 });

export const move = defineMove({
  cues: ['Land softly on one foot', 'Knee follows your toes', 'Hips back, chest forward'],
  instructions: [
    'Stand on one leg with the knee bent and your hips back.',
    'Leap sideways and land softly on the other foot.',
    'Let your free leg sweep behind as your arms swing across.',
    'Steady yourself, then leap back.',
  ],
  camera: { yaw: -10, pitch: 11 },
  mat: 'sideways',
  poses: {
    low: {
      at: [-0.41, 0.74, -0.06],
      ...skating(1, 38),
      footL: { thigh: [-0.36, -1, -0.55], shin: [-0.5, -0.2, -1] },
      footR: landing(0),
    },
    pushOff: {
      at: [-0.19, 0.9, 0.03],
      ...skating(0.45, 26),
      footL: { thigh: [0.2, -1, 0.1], shin: [0.1, -0.8, -1] },
      footR: landing(26),
    },
    air: {
      at: [0, 0.985, 0.04],
      ...skating(0, 24),
      feet: { thigh: [0.3, -1, 0.25], shin: [0.3, -1, -0.45] },
    },
  },
  steps: [
    { to: 'pushOff', seconds: 0.3, pass: true },
    { to: 'air', seconds: 0.14, pass: true },
    { to: 'pushOff', seconds: 0.14, pass: true, mirrored: true },
    { to: 'low', seconds: 0.32, mirrored: true },
  ],
});
