import { SEAT } from '../../model/chair';
import { WRIST_HEIGHT } from '../../motion/hand';
import { defineMove } from '../define';

export const move = defineMove({
  cues: ['Back long and flat', 'Elbow towards your hip', 'Keep your chest square'],
  instructions: [
    'Put one hand on the seat of a sturdy chair and step the opposite foot back.',
    'With a flat back, let the dumbbell hang under your shoulder.',
    'Pull your elbow up past your ribs without turning your chest.',
    'Lower the weight slowly until your arm is long.',
  ],
  camera: { yaw: 72, pitch: 9 },
  chair: { at: [-0.2, 0.5], yaw: 90 },
  dumbbells: 'L',
  poses: {
    hang: {
      at: [0, 0.85, -0.1],
      pelvis: { pitch: 73 },
      spine: { bend: -3 },
      head: { neck: -5 },
      footL: { at: [0.15, 0, -0.22], turn: 8 },
      footR: { at: [0.12, 0, 0.17] },
      handR: {
        at: [0.16, SEAT.height + WRIST_HEIGHT, 0.38],
        palm: 'down',
        fingers: 'front',
        elbow: [0.5, 0, -1],
        curl: 0,
        straight: true,
      },
      handL: { upperArm: [0.06, -1, -0.04], forearm: [0.04, -1, 0.12], curl: 0.9 },
    },
    pulled: {
      handL: { upperArm: [0.25, 0.12, -1], forearm: [0.03, -1, 0.08], curl: 0.9, shoulder: { forward: -9 } },
    },
  },
  steps: [
    { to: 'pulled', seconds: 1.1, hold: 0.3 },
    { to: 'hang', seconds: 1.4, hold: 0.2 },
  ],
});
