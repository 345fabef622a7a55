import type { Foot } from '../../motion/types';
import { defineMove } from '../define';
import { ALONG_THE_WALL, palmsOnWall, WALL_AHEAD } from '../shared/wall';

const BEHIND: Foot = { at: [0.1, 0, -0.36], straight: true };

export const move = defineMove({
  cues: ['Back heel stays down', 'Toes point at the wall', 'Back knee stays long'],
  instructions: [
    'Face a wall and put both hands on it.',
    'Take a long step back with one foot, toes pointing forward.',
    'Press that heel down and keep the knee straight.',
    'Bend your front knee and lean in until you feel your calf stretch.',
  ],
  camera: ALONG_THE_WALL,
  wall: WALL_AHEAD,
  poses: {
    stand: { at: [0, 0.908, 0.06], feet: { at: [0.1, 0, 0.19] }, hands: palmsOnWall(1.26) },
    stepping: {
      at: [-0.03, 0.885, -0.01],
      pelvis: { pitch: 9 },
      footL: { at: [0.1, 0.05, -0.12], heel: 22 },
    },
    planted: { at: [0, 0.85, -0.14], pelvis: { pitch: 15 }, head: { neck: -5 }, footL: BEHIND },
    leaning: { at: [0, 0.8, -0.06], pelvis: { pitch: 22 }, head: { neck: -7 }, footL: BEHIND },
  },
  steps: [
    { to: 'stepping', seconds: 0.6, pass: true },
    { to: 'planted', seconds: 0.6 },
    { to: 'leaning', seconds: 1.1 },
  ],
});
