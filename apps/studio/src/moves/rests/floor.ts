import { defineRest } from '../define';

export const move = defineRest({
  camera: { yaw: 60, pitch: 10 },
  pose: {
    at: [0, 0, -0.25],
    rests: ['hips'],
    pelvis: { pitch: -18 },
    spine: { bend: 22 },
    feet: { at: [0.14, 0, 0.5], turn: 8, knee: [0.15, 1, 0] },
    hands: { hold: 'thigh', along: 0.95, face: [0.7, 0, 1], fingers: 'down', elbow: [1, -1, 0] },
  },
});
