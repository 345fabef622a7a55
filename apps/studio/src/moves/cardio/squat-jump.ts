import type { Foot } from '../../motion/types';
import { defineMove } from '../define';
import { reaching } from '../shared/arms';
import { FROM_THE_CORNER, SQUAT_STANCE, squatting } from '../shared/standing';

const IN_THE_AIR: Foot = { flex: 9, spread: 8, turn: 16, bend: 12, point: 30 };

export const move = defineMove({
  cues: ['Land softly, hips back', 'Knees follow your toes', 'Swing your arms to lift'],
  instructions: [
    'Squat with your feet a little wider than your hips and your arms back.',
    'Swing your arms up and jump straight off the floor.',
    'Land on the balls of your feet and sink into the next squat.',
  ],
  ...FROM_THE_CORNER,
  still: 'top',
  poses: {
    low: { ...squatting(0.78), feet: SQUAT_STANCE, hands: reaching(-42) },
    driving: { ...squatting(0.3), hands: reaching(22) },
    takeOff: {
      at: [0, 0.94, 0.02],
      pelvis: { pitch: 7 },
      head: {},
      feet: { ...SQUAT_STANCE, heel: 24 },
      hands: reaching(62),
    },
    rising: {
      at: [0, 1.1, 0.035],
      pelvis: { pitch: 3 },
      head: {},
      feet: IN_THE_AIR,
      hands: reaching(90),
    },
    top: { at: [0, 1.15, 0.04], pelvis: { pitch: 2 }, head: {}, feet: IN_THE_AIR, hands: reaching(100) },
  },
  steps: [
    { to: 'driving', seconds: 0.28, pass: true },
    { to: 'takeOff', seconds: 0.13, pass: true },
    { to: 'rising', seconds: 0.1, pass: true },
    { to: 'top', seconds: 0.1 },
    { to: 'rising', seconds: 0.1, pass: true },
    { to: 'takeOff', seconds: 0.1, pass: true },
    { to: 'driving', seconds: 0.13, pass: true },
    { to: 'low', seconds: 0.48, hold: 0.2 },
  ],
});
