import { defineMove } from '../define';
import { CROSS_LEGGED } from '../shared/sitting';

export const move = defineMove({
  cues: ['Sit tall', 'Let your shoulders drop', 'Breathe slowly'],
  instructions: [
    'Sit with your shins crossed, on a cushion if that helps you sit tall.',
    'Rest your hands on your knees and lengthen your spine.',
    'Breathe in gently and feel your ribs widen.',
    'Breathe out slowly and let your shoulders soften.',
  ],
  camera: { yaw: 20, pitch: 13 },
  mat: 'sideways',
  poses: {
    arriving: { ...CROSS_LEGGED, spine: { upper: 14 }, head: { chin: 6 } },
    tall: { spine: {}, head: {} },
    breathingIn: { spine: {}, head: {}, inhale: 1, shoulders: { shrug: 2 } },
  },
  inhale: 'breathingIn',
  steps: [{ to: 'tall', seconds: 1.5 }],
});
