import { defineMove } from '../define';
import { armsPastEars, LIMBS_UP } from '../shared/supine';

export const move = defineMove({
  cues: ['Press your lower back down', 'Reach long', 'Keep breathing'],
  instructions: [
    'Lie on your back with your knees over your hips and your arms up.',
    'Press your lower back into the mat and lift your head and shoulders.',
    'Stretch your legs away and take your arms back by your ears.',
    'Hold and breathe. Raise your legs higher if your back starts to arch.',
  ],
  camera: { yaw: 82, pitch: 11 },
  poses: {
    tucked: { ...LIMBS_UP, at: [0, 0, 0.03] },
    hollow: {
      rests: ['hips'],
      pelvis: { pitch: -101 },
      spine: { bend: 18, upper: 20 },
      head: { neck: 8, chin: 6 },
      feet: { thigh: [-0.03, 0.38, 1], bend: 3, point: 45 },
      hands: armsPastEars(0.75),
    },
  },
  steps: [{ to: 'hollow', seconds: 2 }],
});
