import { defineMove } from '../define';
import { LONG_SITTING } from '../shared/sitting';

export const move = defineMove({
  cues: ['Grow tall', 'Toes point up', 'Shoulders over your hips'],
  instructions: [
    'Sit with your legs straight out in front of you.',
    'Place your hands beside your hips and draw your toes towards you.',
    'Press down gently and lengthen up through your spine.',
    'Bend your knees or sit on a cushion if your back rounds.',
  ],
  camera: { yaw: 68, pitch: 11 },
  poses: {
    easy: {
      ...LONG_SITTING,
      pelvis: { pitch: -12 },
      spine: { bend: 22 },
      feet: { flex: 90, spread: -1, bend: 50, point: 25, rests: true },
    },
    staff: { pelvis: {}, spine: {}, feet: LONG_SITTING.feet },
  },
  steps: [{ to: 'staff', seconds: 1.8 }],
});
