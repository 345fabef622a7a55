import { defineMove } from '../define';

export const move = defineMove({
  cues: ['Hips sink to your heels', 'Let your forehead rest', 'Breathe into your back'],
  instructions: [
    'From all fours, take your knees wide and bring your big toes together.',
    'Walk your hands forward and sit back towards your heels.',
    'Rest your forehead on the mat or a cushion, with room for your belly.',
    'Let your shoulders soften and breathe slowly.',
  ],
  camera: { yaw: 74, pitch: 20 },
  poses: {
    allFours: {
      at: [0, 0.44, -0.13],
      pelvis: { pitch: 83 },
      feet: { kneel: [0.23, -0.1], turn: 20, heel: 163 },
      hands: { floor: [0.2, 0.52], elbow: [0.7, -0.4, -0.8] },
    },
    resting: {
      at: [0, 0.225, -0.45],
      rests: ['head'],
      pelvis: { pitch: 80 },
      spine: { bend: 33 },
      head: { chin: 6 },
    },
  },
  steps: [{ to: 'resting', seconds: 2.3 }],
});
