import { SEAT } from '../../model/chair';
import { WRIST_HEIGHT } from '../../motion/hand';
import { defineMove } from '../define';
import { CHAIR } from '../shared/chair';

export const move = defineMove({
  cues: ['Elbows point back', 'Hips close to the chair', 'Shoulders away from ears'],
  instructions: [
    'Set a sturdy chair against a wall and grip the front of the seat beside your hips.',
    'Slide your hips just off the seat, knees bent and feet flat.',
    'Bend your elbows straight back to lower yourself a little way.',
    'Press through your palms until your arms are long again.',
  ],
  camera: { yaw: 68, pitch: 7 },
  chair: CHAIR,
  poses: {
    top: {
      at: [0, 0.51, 0.35],
      pelvis: { pitch: -4 },
      shoulders: { shrug: -3, forward: -4 },
      feet: { at: [0.12, 0, 0.92], turn: 4 },
      hands: {
        at: [0.19, SEAT.height + WRIST_HEIGHT, 0.13],
        palm: 'down',
        fingers: [0.1, 0, 1],
        elbow: [0.15, 0, -1],
        curl: 0.3,
      },
    },
    low: { at: [0, 0.39, 0.34], pelvis: { pitch: -3 }, shoulders: { forward: -6 } },
  },
  steps: [
    { to: 'low', seconds: 1.5, hold: 0.1 },
    { to: 'top', seconds: 1.15, hold: 0.25 },
  ],
});
