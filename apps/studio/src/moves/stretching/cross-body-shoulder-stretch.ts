import type { Hand } from '../../motion/types';
import { defineMove } from '../define';
import { STANDING } from '../shared/standing';

const across = (forward: number): Hand => ({
  aim: [-1, 0, forward],
  elbow: [0.3, -1, 0.3],
  palm: 'back',
  curl: 0.12,
  shoulder: { forward: 20, shrug: -3 },
});

export const move = defineMove({
  cues: ['Shoulder stays down', 'Chest faces forward', 'Draw the arm in gently'],
  instructions: [
    'Reach one arm across your chest at about shoulder height.',
    'Hook your other forearm in front of it.',
    'Draw the arm towards you without turning your body.',
    'Keep the stretched shoulder away from your ear.',
  ],
  camera: { yaw: 8, pitch: 4, closeUp: true },
  poses: {
    tall: STANDING,
    reaching: { handL: { aim: [-0.1, -0.15, 1], elbow: [0.4, -1, 0] } },
    crossed: {
      handL: across(0.62),
      handR: { upperArm: [0.05, -1, 0.7], forearm: [-0.2, 0.25, 1], curl: 0.6 },
    },
    hooked: {
      handL: across(0.42),
      handR: { upperArm: [-0.15, -0.5, 0.85], forearm: [0.08, 1, -0.12], palm: [-0.6, 0, -1], curl: 0.8 },
    },
  },
  steps: [
    { to: 'reaching', seconds: 0.7, pass: true },
    { to: 'crossed', seconds: 0.6, pass: true },
    { to: 'hooked', seconds: 0.9 },
  ],
});
