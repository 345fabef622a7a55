import { defineMove } from '../define';
import { PRAYER } from '../shared/hands';

export const move = defineMove({
  cues: ['Heels stay down', 'Knees follow your toes', 'Lift your chest'],
  instructions: [
    'Stand with your feet wider than your hips and your toes turned out.',
    'Sink your hips as low as they comfortably go, heels down.',
    'Press your palms together with your elbows inside your knees.',
    'Lift your chest and breathe slowly.',
  ],
  camera: { yaw: 22, pitch: 8 },
  mat: 'sideways',
  poses: {
    stand: { at: [0, 0.898, 0.01], feet: { at: [0.28, 0, 0.1], turn: 36 }, hands: PRAYER },
    halfway: { at: [0, 0.6, -0.17], pelvis: { pitch: 28 }, head: { neck: -9, chin: -9 } },
    deep: {
      at: [0, 0.32, -0.12],
      pelvis: { pitch: 17 },
      spine: { bend: 14 },
      head: { neck: -12, chin: -12 },
      hands: { ...PRAYER, offset: [0.02, 0.13, 0.26], elbow: [0.5, -1, 0] },
    },
  },
  steps: [
    { to: 'halfway', seconds: 1.1, pass: true },
    { to: 'deep', seconds: 1.2 },
  ],
});
