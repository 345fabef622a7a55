import type { Foot } from '../../motion/types';
import { defineMove } from '../define';
import { CHAIR, PERCHED, SITTING_HEIGHT } from '../shared/chair';
import { palmOnThigh } from '../shared/hands';

const HEEL_DOWN: Foot = { at: [0.125, 0, 1.078], heel: -42, turn: 3, knee: 'up' };

export const move = defineMove({
  cues: ['Keep your back long', 'Toes point up', 'Hinge from your hips'],
  instructions: [
    'Sit near the front of a sturdy chair.',
    'Stretch one leg out with the heel down and the toes up.',
    'Rest your hands on your thighs and tip forward from your hips with a long back.',
    'Stop when you feel a gentle pull behind the thigh.',
  ],
  camera: { yaw: 66, pitch: 7 },
  chair: CHAIR,
  poses: {
    sit: { ...PERCHED, at: [0, SITTING_HEIGHT, 0.18] },
    stepping: { footL: { at: [0.125, 0.04, 0.9], heel: -18, turn: 4, knee: [0, 1, 1] } },
    out: { footL: HEEL_DOWN, handL: palmOnThigh(0.55) },
    hinged: { pelvis: { pitch: 27 }, head: { neck: -5 }, footL: HEEL_DOWN },
  },
  steps: [
    { to: 'stepping', seconds: 0.45, pass: true },
    { to: 'out', seconds: 0.5 },
    { to: 'hinged', seconds: 1.3 },
  ],
});
