import type { Hand } from '../../motion/types';
import { defineMove } from '../define';
import { circling } from '../shared/circling';
import { foot } from '../shared/standing';

const RADIUS = 0.06;

const fist = (forward: number, up: number): Hand => ({
  on: 'chest',
  offset: [0.06, 0.22 + RADIUS * up, 0.3 + RADIUS * forward],
  elbow: [1, -0.25, 0],
  curl: 1,
});

const { poses, steps } = circling(0.5, (cos, sin) => ({
  at: [0, 0.878 + 0.005 * sin, 0],
  pelvis: { pitch: 3 },
  feet: foot(0.22, { turn: 12 }),
  handL: fist(sin, cos),
  handR: fist(-sin, -cos),
}));

export const move = defineMove({
  cues: ['Elbows up, small circles', 'Shoulders away from ears', 'Keep your knees soft'],
  instructions: [
    'Stand with your feet wide and your knees soft.',
    'Lift your elbows to shoulder height, fists in front of your chin.',
    'Roll your fists over each other in quick, small circles.',
  ],
  camera: { yaw: 30, pitch: 7 },
  mat: 'sideways',
  still: 'eighth4',
  poses,
  steps: [...steps, ...steps],
});
