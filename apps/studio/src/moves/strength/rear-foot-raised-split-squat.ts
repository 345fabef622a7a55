import { SEAT } from '../../model/chair';
import { defineMove } from '../define';

export const move = defineMove({
  cues: ['Weight in your front foot', 'Knee follows your toes', 'Lower with control'],
  instructions: [
    'Stand a long stride in front of a sturdy chair with a dumbbell in each hand.',
    'Rest the laces of one foot on the seat behind you.',
    'Bend your front knee and lower until that thigh is nearly level.',
    'Press through your front heel to rise.',
  ],
  camera: { yaw: 70, pitch: 7 },
  chair: { at: [0, -0.62] },
  dumbbells: 'pair',
  poses: {
    top: {
      at: [0.01, 0.865, 0.13],
      pelvis: { pitch: 15 },
      spine: { bend: -6 },
      head: { chin: -6 },
      footL: { at: [0.1, 0, 0.45] },
      footR: { at: [0.1, SEAT.height, -0.535], heel: 152, knee: [0, -1, 0.5] },
      hands: { aim: [0.2, -1, 0], bend: 10, elbow: [0.3, 0, -1], palm: 'in', curl: 0.9 },
    },
    low: { at: [0.01, 0.55, 0.02], pelvis: { pitch: 22 }, head: { neck: -5, chin: -7 } },
  },
  steps: [
    { to: 'low', seconds: 1.5, hold: 0.1 },
    { to: 'top', seconds: 1.2, hold: 0.2 },
  ],
});
