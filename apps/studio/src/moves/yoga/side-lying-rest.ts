import { defineMove } from '../define';
import { ON_SIDE } from '../shared/side-lying';

export const move = defineMove({
  cues: ['Let the mat hold you', 'Soften your shoulders', 'Breathe naturally'],
  instructions: [
    'Lie on whichever side is comfortable, with your knees bent.',
    'Rest your head on your arm or a pillow.',
    'Put a cushion between your knees if you like.',
    'Let your body grow heavy and your breath slow.',
  ],
  camera: { yaw: 80, pitch: 26 },
  poses: {
    arriving: { ...ON_SIDE, spine: { bend: 6 }, inhale: 1 },
    settled: { inhale: 0 },
    breathingIn: { inhale: 0.5 },
  },
  inhale: 'breathingIn',
  steps: [{ to: 'settled', seconds: 1.5 }],
});
