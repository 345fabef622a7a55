import { defineMove } from '../define';
import { pumping } from '../shared/arms';
import { FRONT_FOOT, LUNGE, rearFoot } from '../shared/lunging';
import { FROM_THE_SIDE } from '../shared/standing';

export const move = defineMove({
  cues: ['Land softly, chest tall', 'Front knee over your foot', 'Switch legs in the air'],
  instructions: [
    'Start in a lunge with both knees bent.',
    'Jump straight up and switch legs in the air.',
    'Land softly and sink into a lunge on the other side.',
  ],
  ...FROM_THE_SIDE,
  poses: {
    low: { ...LUNGE.low, at: [0, 0.56, -0.04], ...pumping(45) },
    takeOff: {
      ...LUNGE.high,
      at: [0, 0.82, -0.05],
      footL: { ...FRONT_FOOT, heel: 14 },
      footR: rearFoot(52),
      ...pumping(30),
    },
    air: {
      at: [0, 1.04, -0.04],
      pelvis: { pitch: 6 },
      feet: { flex: 26, spread: 1, bend: 46 },
      ...pumping(0),
    },
  },
  steps: [
    { to: 'takeOff', seconds: 0.3, pass: true },
    { to: 'air', seconds: 0.23, pass: true },
    { to: 'takeOff', seconds: 0.23, pass: true, mirrored: true },
    { to: 'low', seconds: 0.38, hold: 0.1, mirrored: true },
  ],
});
