import type { Hand } from '../../motion/types';
import { defineMove } from '../define';
import { ALONG_THE_WALL, palmsOnWall, WALL_AHEAD } from '../shared/wall';

const ON_WALL: Hand = { ...palmsOnWall(1.17), elbow: [1, -0.8, 0], straight: true };

export const move = defineMove({
  cues: ['Reach your hips back', 'Ears between your arms', 'Knees stay soft'],
  instructions: [
    'Put your hands on a wall at about rib height and walk your feet back.',
    'Send your hips away from the wall until your arms and back make one long line.',
    'Keep your knees soft and your feet under your hips.',
    'Look at the floor and breathe into your back.',
  ],
  camera: { ...ALONG_THE_WALL, yaw: 97 },
  wall: WALL_AHEAD,
  poses: {
    leaning: {
      at: [0, 0.89, -0.4],
      pelvis: { pitch: 42 },
      feet: { at: [0.11, 0, -0.39], turn: 3 },
      hands: ON_WALL,
    },
    long: { at: [0, 0.905, -0.555], pelvis: { pitch: 75 }, spine: { bend: -3 }, shoulders: { shrug: 4 } },
  },
  steps: [{ to: 'long', seconds: 2.2 }],
});
