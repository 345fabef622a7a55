import { raised } from '../../motion/direction';
import { defineMove } from '../define';
import { CHAIR, PERCHED } from '../shared/chair';
import { SWEEP } from '../shared/sweep';

export const move = defineMove({
  cues: ['Sit tall', 'Arms and feet go together', 'Land softly'],
  instructions: [
    'Sit tall near the front of a sturdy chair, arms by your sides.',
    'Step both feet out wide as you sweep your arms up.',
    'Bring your feet back in as your arms come down.',
    'Lift your arms only as high as feels comfortable.',
  ],
  camera: { yaw: 18, pitch: 7 },
  chair: CHAIR,
  poses: {
    closed: { ...PERCHED, feet: { at: [0.09, 0, 0.68], turn: 4 }, hands: SWEEP.low },
    passing: {
      pelvis: { pitch: -3 },
      feet: { at: [0.27, 0.05, 0.67], turn: 18, heel: 6 },
      hands: SWEEP.level,
    },
    open: { feet: { at: [0.42, 0, 0.61], turn: 34 }, hands: { ...SWEEP.high, aim: raised(160, 7) } },
  },
  steps: [
    { to: 'passing', seconds: 0.4, pass: true },
    { to: 'open', seconds: 0.4, hold: 0.1 },
    { to: 'passing', seconds: 0.4, pass: true },
    { to: 'closed', seconds: 0.4, hold: 0.1 },
  ],
});
