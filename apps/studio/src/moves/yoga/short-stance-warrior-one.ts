import { defineMove } from '../define';
import { reaching } from '../shared/arms';

export const move = defineMove({
  cues: ['Back heel stays down', 'Hips face forward', 'Keep your ribs soft'],
  instructions: [
    'Step one foot a short way back and turn its toes out a little, heel down.',
    'Keep your feet hip-width apart and your hips facing forward.',
    'Bend your front knee over the ankle.',
    'Reach your arms up as far as is comfortable.',
  ],
  camera: { yaw: 66, pitch: 7 },
  poses: {
    split: {
      at: [0, 0.85, -0.01],
      pelvis: { pitch: 6, yaw: 8 },
      spine: { bend: -6, twist: -8 },
      footL: { at: [0.19, 0, -0.24], turn: 35, straight: true },
      footR: { at: [0.1, 0, 0.42] },
      hands: reaching(6),
    },
    rising: { at: [0, 0.835, 0.025], hands: reaching(88) },
    warrior: {
      at: [0, 0.815, 0.05],
      pelvis: { pitch: 9, yaw: 8 },
      spine: { bend: -10, twist: -8 },
      head: { chin: -5 },
      hands: reaching(172),
    },
  },
  steps: [
    { to: 'rising', seconds: 1, pass: true },
    { to: 'warrior', seconds: 1.1 },
  ],
});
