import { defineMove } from '../define';
import { STANDING } from '../shared/standing';

export const move = defineMove({
  cues: ['Elbow points up', 'Keep your ribs down', 'Keep your head tall'],
  instructions: [
    'Reach one arm overhead and bend the elbow so that your hand drops behind your neck.',
    'Rest your other hand on that elbow.',
    'Ease the elbow back until you feel the back of your arm stretch.',
    'Keep your ribs down and look ahead.',
  ],
  camera: { yaw: 140, pitch: 4, closeUp: true },
  poses: {
    tall: STANDING,
    rising: { hands: { upperArm: [0.3, 0, 1], forearm: [0, 1, 0.3] } },
    overhead: {
      head: { neck: 6 },
      handL: { upperArm: [0.15, 1, 0.3], forearm: [-0.1, 0.3, -1] },
      handR: { upperArm: [0.25, 1, 0.4], forearm: [-1, 0.9, 0], palm: [-0.6, -1, 0] },
    },
    held: {
      head: { neck: 8 },
      handL: {
        upperArm: [-0.02, 1, 0.02],
        forearm: [-0.45, -0.72, -0.6],
        fingers: [-0.3, -1, 0],
        palm: 'front',
        curl: 0.1,
      },
      handR: {
        on: 'otherUpperArm',
        offset: [-0.05, -0.325, 0.035],
        fingers: [1, 0, -0.6],
        palm: 'up',
        elbow: [-1, 0, 0.1],
        curl: 0.45,
        shoulder: { shrug: 6 },
      },
    },
  },
  steps: [
    { to: 'rising', seconds: 0.8, pass: true },
    { to: 'overhead', seconds: 0.7, pass: true },
    { to: 'held', seconds: 0.8 },
  ],
});
