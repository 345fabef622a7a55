import { defineMove } from '../define';
import { LONG_SITTING } from '../shared/sitting';

export const move = defineMove({
  cues: ['Fold from your hips', 'Keep your spine long', 'Soft knees are fine'],
  instructions: [
    'Sit tall with your legs straight out in front of you.',
    'Breathe out and tip forward from your hips.',
    'Rest your hands on your shins, ankles or feet, without pulling.',
    'Breathe slowly, and bend your knees as much as you need.',
  ],
  camera: { yaw: 76, pitch: 11 },
  poses: {
    tall: {
      ...LONG_SITTING,
      feet: { ...LONG_SITTING.feet, bend: 10 },
      hands: { aim: [0.03, -1, 1.1], bend: 25, elbow: [0.8, -0.5, -0.5], palm: [-0.6, -1, 0] },
    },
    folded: {
      pelvis: { pitch: 32 },
      spine: { bend: 27 },
      head: { neck: 2 },
      hands: {
        hold: 'shin',
        along: 0.82,
        face: [1, 0, 1],
        fingers: [0.1, -1, -0.1],
        elbow: [1, -0.6, -0.3],
        curl: 0.2,
      },
    },
  },
  steps: [{ to: 'folded', seconds: 2.3 }],
});
