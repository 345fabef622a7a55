import { defineMove } from '../define';
import { ALONG_THE_MAT, LEVEL_ARM, SKYWARD_ARM, tippedOver, wideStance } from '../shared/wide-stance';

export const move = defineMove({
  cues: ['Both sides of you stay long', 'Open your chest', 'Front knee soft, not locked'],
  instructions: [
    'Step your feet wide, turn one foot out and reach your arms to the sides.',
    'With both legs long, reach out over the front leg and tip from the hip.',
    'Rest your lower hand lightly on your shin.',
    'Reach the other arm up and open your chest.',
  ],
  ...ALONG_THE_MAT,
  poses: {
    wide: { ...wideStance(0.96), hands: LEVEL_ARM },
    reaching: {
      ...tippedOver(28, 8),
      handL: { ...LEVEL_ARM, aim: [1, -0.4, 0.12] },
      handR: { ...LEVEL_ARM, aim: [1, 0.6, 0.05] },
    },
    triangle: {
      ...tippedOver(56, 16),
      head: { turn: -15 },
      handL: { hold: 'shin', along: 0.48, face: [-1, 0, 0.5], fingers: [0, -1, -0.4], elbow: 'back' },
      handR: SKYWARD_ARM,
    },
  },
  steps: [
    { to: 'reaching', seconds: 1.1, pass: true },
    { to: 'triangle', seconds: 1.3 },
  ],
});
