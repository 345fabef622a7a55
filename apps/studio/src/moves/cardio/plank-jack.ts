import type { Foot } from '../../motion/types';
import { defineMove } from '../define';
import { PLANK, TOES_TUCKED } from '../shared/plank';

const feet = (out: number, lift: number, z: number): Foot => ({ ...TOES_TUCKED, at: [out, lift, z] });

export const move = defineMove({
  cues: ['Keep your hips level', 'Land softly on your toes', 'Shoulders over your hands'],
  instructions: [
    'Start in a plank with your hands under your shoulders and your feet together.',
    'Brace your middle and jump your feet apart.',
    'Jump them back together, keeping your hips as still as you can.',
    'Step one foot out at a time if you need a break.',
  ],
  camera: { yaw: 112, pitch: 25 },
  poses: {
    together: { ...PLANK, at: [0, 0.445, 0.065], pelvis: { pitch: 77.5 }, feet: feet(0.07, 0, -0.74) },
    air: { at: [0, 0.49, 0.068], pelvis: { pitch: 83 }, feet: feet(0.19, 0.04, -0.745) },
    apart: { feet: feet(0.31, 0, -0.705) },
  },
  steps: [
    { to: 'air', seconds: 0.2, pass: true },
    { to: 'apart', seconds: 0.2, hold: 0.13 },
    { to: 'air', seconds: 0.2, pass: true },
    { to: 'together', seconds: 0.2, hold: 0.13 },
  ],
});
