import { defineMove } from '../define';
import { OPEN_HIPS_LIFT } from '../shared/sitting';

export const move = defineMove({
  cues: ['Tip from your hips', 'Knees and toes point up', 'Keep your back long'],
  instructions: [
    'Sit with your legs comfortably wide and your toes pointing up.',
    'Sit tall, then tip forward from your hips.',
    'Reach your hands along the floor until you feel a gentle stretch.',
    'Stay there and breathe, without bouncing.',
  ],
  camera: { yaw: 34, pitch: 19 },
  mat: 'sideways',
  poses: {
    tall: {
      at: [0, 0, -0.24],
      rests: ['hips'],
      seat: 1.6 * OPEN_HIPS_LIFT,
      feet: { thigh: [1, 0.06, 0.95], shin: [1, -0.06, 0.95], point: 0, rests: true },
      hands: { aim: [-0.05, -1, 1], bend: 25, elbow: [1, -0.3, -0.5], palm: 'down' },
    },
    reaching: {
      pelvis: { pitch: 38 },
      spine: { bend: 14 },
      head: { neck: -8 },
      hands: { floor: [0.15, 0.41], elbow: [1, -0.5, -0.6] },
    },
  },
  steps: [{ to: 'reaching', seconds: 2.3 }],
});
