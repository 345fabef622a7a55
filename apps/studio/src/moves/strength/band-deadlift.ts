import type { Hand } from '../../motion/types';
import { defineMove } from '../define';

const holdingBand = (forward: number): Hand => ({
  aim: [0.14, -1, forward],
  elbow: [0.3, 0, -1],
  palm: 'in',
  curl: 1,
});

export const move = defineMove({
  cues: ['Hips go back', 'Keep your back long', 'Stand tall to finish'],
  instructions: [
    'Stand on the middle of the band, feet hip-width apart, with an end in each hand.',
    'Send your hips back with soft knees and a long back.',
    'Keep your arms straight and close to your legs.',
    'Press through your feet and squeeze your buttocks to stand.',
  ],
  camera: { yaw: 56, pitch: 7 },
  band: 'feet',
  poses: {
    stand: { at: [0, 0.907, 0.01], feet: { at: [0.13, 0, 0.11], turn: 6 }, hands: holdingBand(0.14) },
    hinged: {
      at: [0, 0.81, -0.2],
      pelvis: { pitch: 62 },
      spine: { bend: -4 },
      head: { neck: -6 },
      hands: holdingBand(-0.1),
    },
  },
  steps: [
    { to: 'hinged', seconds: 1.45, hold: 0.1 },
    { to: 'stand', seconds: 1.15, hold: 0.3 },
  ],
});
