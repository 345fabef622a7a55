import type { Hand } from '../../motion/types';
import { defineMove } from '../define';
import { HEAD_CLEAR_OF_WALL, WALL_BEHIND } from '../shared/wall';

const onWall = (out: number, height: number): Hand => ({
  at: [out, height, 0.025 - WALL_BEHIND.distance],
  elbow: [0.7, -1, -0.02],
  palm: 'front',
  curl: 0.08,
});

export const move = defineMove({
  cues: ['Arms slide on the wall', 'Keep your ribs down', 'Only as high as is easy'],
  instructions: [
    'Lean your back on a wall with your feet a little forward and your knees soft.',
    'Rest your arms on the wall in a W, or as near to it as they go.',
    'Slide them up into a Y without arching your back.',
    'Draw your elbows back down towards your ribs.',
  ],
  camera: { yaw: 26, pitch: 4 },
  wall: WALL_BEHIND,
  poses: {
    low: {
      at: [0, 0.86, -0.19],
      pelvis: { pitch: -4.5 },
      spine: { bend: 2 },
      head: HEAD_CLEAR_OF_WALL,
      shoulders: { forward: -6 },
      feet: { at: [0.12, 0, 0.13], turn: 6 },
      hands: onWall(0.44, 1.35),
    },
    level: { hands: onWall(0.45, 1.58) },
    high: { hands: onWall(0.36, 1.8) },
  },
  steps: [
    { to: 'level', seconds: 0.9, pass: true },
    { to: 'high', seconds: 0.9, hold: 0.2 },
    { to: 'level', seconds: 0.9, pass: true },
    { to: 'low', seconds: 0.9, hold: 0.2 },
  ],
});
