import { defineMove } from '../define';
import { ON_BELLY } from '../shared/hands';
import { foot } from '../shared/standing';

export const move = defineMove({
  cues: ['Breathe wide into your ribs', 'Breathe out, firm your belly', 'Never hold your breath'],
  instructions: [
    'Stand tall with one hand on your ribs and one on your lower belly.',
    'Breathe in and feel your ribs widen.',
    'Breathe out slowly and gently firm your belly, as if doing up a zip.',
    'Soften as you breathe in again.',
  ],
  camera: { yaw: 40, pitch: 6 },
  poses: {
    braced: {
      at: [0, 0.898, 0.025],
      pelvis: { pitch: -4 },
      spine: { bend: 7 },
      feet: foot(0.13),
      handL: ON_BELLY,
      handR: {
        on: 'chest',
        offset: [0.115, -0.07, 0.105],
        elbow: [1, -0.5, -0.1],
        palm: [-0.3, 0, -1],
        fingers: [-1, 0, 0.3],
        curl: 0.12,
      },
    },
    full: {
      at: [0, 0.906, 0.02],
      pelvis: { pitch: 2 },
      spine: { bend: -4 },
      head: { chin: -3 },
      shoulders: { forward: -4 },
      inhale: 1,
    },
  },
  steps: [
    { to: 'full', seconds: 2.2, hold: 0.2 },
    { to: 'braced', seconds: 2.6, hold: 1 },
  ],
});
