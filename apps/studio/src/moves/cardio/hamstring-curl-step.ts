import { defineMove } from '../define';
import { swung } from '../shared/arms';
import { foot } from '../shared/standing';
import { beat } from '../shared/tempo';

export const move = defineMove({
  cues: ['Heel towards your seat', 'Knee points to the floor', 'Draw your elbows back'],
  instructions: [
    'Stand with your feet wide and your arms reaching forward.',
    'Shift onto one foot and curl the other heel up behind you, pulling your elbows back.',
    'Step down wide and change sides.',
  ],
  camera: { yaw: 38, pitch: 8 },
  mat: 'sideways',
  poses: {
    wide: {
      at: [0, 0.85, -0.02],
      pelvis: { pitch: 8 },
      feet: foot(0.23, { turn: 10 }),
      hands: swung(58, 35),
    },
    curl: {
      at: [-0.14, 0.9, 0.02],
      pelvis: { pitch: 6, roll: 3 },
      spine: { side: -2 },
      footL: { flex: -4, spread: 8, bend: 112 },
      hands: swung(-38, 100),
    },
  },
  steps: beat('wide', 'curl', 1),
});
