import { defineMove } from '../define';
import { BESIDE_WALL, WALL_BESIDE } from '../shared/wall';

export const move = defineMove({
  cues: ['Tap front, side and back', 'Weight on your standing leg', 'Stay tall'],
  instructions: [
    'Stand side on to a wall with one hand on it, as if in the middle of a clock face.',
    'Keep your weight on the leg nearer the wall, knee soft.',
    'Tap the other foot to the front, to the side and behind you.',
    'Bring it back to the middle between taps.',
  ],
  camera: { yaw: 40, pitch: 11 },
  wall: WALL_BESIDE,
  still: 'side',
  poses: {
    middle: {
      ...BESIDE_WALL,
      at: [-0.07, 0.9, 0],
      pelvis: { pitch: 3 },
      footL: { at: [0.07, 0.09, 0.08], heel: 25, turn: 5 },
    },
    front: { at: [-0.07, 0.875, -0.02], footL: { at: [0.06, 0, 0.42], heel: 22, turn: 5 } },
    side: {
      at: [-0.07, 0.878, -0.02],
      pelvis: { pitch: 6 },
      footL: { at: [0.41, 0, 0.09], heel: 34, turn: 22 },
    },
    back: {
      at: [-0.07, 0.885, -0.02],
      pelvis: { pitch: 11 },
      footL: { at: [0.07, 0, -0.34], heel: 55, turn: 5 },
    },
  },
  steps: [
    { to: 'front', seconds: 0.7, hold: 0.1 },
    { to: 'middle', seconds: 0.65 },
    { to: 'side', seconds: 0.7, hold: 0.1 },
    { to: 'middle', seconds: 0.65 },
    { to: 'back', seconds: 0.7, hold: 0.1 },
    { to: 'middle', seconds: 0.65 },
  ],
});
