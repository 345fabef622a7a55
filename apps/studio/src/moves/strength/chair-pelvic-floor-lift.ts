import { defineMove } from '../define';
import { CHAIR, SEATED } from '../shared/chair';

export const move = defineMove({
  cues: ['Breathe out and lift inside', 'Keep your buttocks soft', 'Let go fully each time'],
  instructions: [
    'Sit tall with one hand low on your belly, and breathe in.',
    'As you breathe out, squeeze and lift as if holding in wind and urine.',
    'Hold the lift while my hand is up, and keep breathing.',
    'Let go completely as my hand sinks and opens.',
  ],
  camera: { yaw: 28, pitch: 7 },
  chair: CHAIR,
  // The lift itself cannot be seen, so her free hand shows its timing.
  poses: {
    released: {
      ...SEATED,
      inhale: 0.7,
      spine: { bend: 5 },
      head: { chin: -3 },
      handL: {
        on: 'pelvis',
        offset: [0.095, 0.135, 0.105],
        palm: [-0.15, 0, -1],
        fingers: [-1, -0.2, 0.15],
        elbow: [1, -0.3, -0.2],
        curl: 0.08,
      },
      handR: {
        upperArm: [0.3, -1, 0.1],
        forearm: [0.6, -0.15, 1],
        palm: [-0.25, 1, 0],
        fingers: [0.6, -0.1, 1],
        curl: 0.05,
      },
    },
    lifted: {
      inhale: 0,
      spine: { bend: -2 },
      head: { chin: 2 },
      handR: {
        upperArm: [0.45, -1, 0.7],
        forearm: [0.45, 1.1, 0.8],
        palm: [-0.3, 1, -0.5],
        fingers: [0.55, 0.6, 1],
        curl: 0.8,
      },
    },
  },
  steps: [
    { to: 'lifted', seconds: 1.4, hold: 1.6 },
    { to: 'released', seconds: 1.5, hold: 1.5 },
  ],
});
