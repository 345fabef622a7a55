import { defineMove } from '../define';
import {
  ALONG_THE_MAT,
  leadingFoot,
  LEVEL_ARM,
  SKYWARD_ARM,
  tippedOver,
  wideStance,
} from '../shared/wide-stance';

const STRIDE = 1.16;

export const move = defineMove({
  cues: ['One line, heel to fingertips', 'Front knee over your ankle', 'Stay light on your forearm'],
  instructions: [
    'Step your feet wide, turn one foot out and bend that knee over the ankle.',
    'Tip towards the bent leg and rest your forearm lightly on the thigh.',
    'Sweep your other arm over your ear.',
    'Press into your back heel and open your chest.',
  ],
  ...ALONG_THE_MAT,
  poses: {
    warrior: {
      ...wideStance(STRIDE),
      at: [0.09, 0.65, 0],
      head: { turn: 50 },
      footL: leadingFoot(STRIDE),
      hands: LEVEL_ARM,
    },
    tipping: {
      ...tippedOver(18, 4),
      head: { turn: 20 },
      handL: { upperArm: [0.6, -1, 0.1], forearm: [0.5, -0.1, 1] },
      handR: { ...SKYWARD_ARM, aim: [0.3, 1, 0.15] },
    },
    angle: {
      ...tippedOver(33, 8),
      at: [0.085, 0.65, 0],
      head: { turn: -18 },
      handL: { upperArm: [0.12, -1, 0.05], forearm: [-0.15, 0, 1], palm: [-1, 0.5, 0] },
      handR: { aim: [-1, 0.95, 0.1], elbow: [0.7, 0.7, 0.2], palm: [-0.6, -1, 0.2], curl: 0.04 },
    },
  },
  steps: [
    { to: 'tipping', seconds: 1.2, pass: true },
    { to: 'angle', seconds: 1.1 },
  ],
});
