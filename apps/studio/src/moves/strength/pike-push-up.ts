import type { Foot, Hand } from '../../motion/types';
import { defineMove } from '../define';

const HANDS = { floor: [0.23, 0.36], elbow: [0.55, -0.3, -1] } satisfies Hand;
const toes = (heel: number): Foot => ({ at: [0.1, 0, -0.45], heel, straight: true });

export const move = defineMove({
  cues: ['Keep your hips high', 'Head goes past your hands', 'Elbows angle back'],
  instructions: [
    'From a plank, walk your feet in and lift your hips into an upside-down V.',
    'Bend your elbows and lower your head towards the mat, just ahead of your hands.',
    'Stop before your head touches.',
    'Breathe out and press up and back.',
  ],
  camera: { yaw: 78, pitch: 9 },
  poses: {
    pike: {
      at: [0, 0.885, -0.11],
      pelvis: { pitch: 138 },
      spine: { bend: 6 },
      feet: toes(42),
      hands: { ...HANDS, straight: true },
    },
    low: { at: [0, 0.765, 0.1], pelvis: { pitch: 138 }, head: { neck: -4 }, feet: toes(60), hands: HANDS },
  },
  steps: [
    { to: 'low', seconds: 1.4, hold: 0.15 },
    { to: 'pike', seconds: 1.15, hold: 0.3 },
  ],
});
