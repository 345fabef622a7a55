import { defineMove } from '../define';
import { ALONG_THE_WALL, forearmsOnWall, WALL_AHEAD } from '../shared/wall';

export const move = defineMove({
  cues: ['Opposite arm and leg', 'Hips stay level', 'Keep your back still'],
  instructions: [
    'Lean on a wall with your forearms upright and your feet a step back.',
    'Brace your middle, then reach one arm up as the opposite leg moves back.',
    'Pause without arching your back or turning your hips.',
    'Return slowly and change sides.',
  ],
  camera: ALONG_THE_WALL,
  wall: WALL_AHEAD,
  poses: {
    lean: {
      at: [0, 0.895, 0.045],
      pelvis: { pitch: 12 },
      feet: { at: [0.09, 0, 0], straight: true },
      hands: forearmsOnWall(1.28),
    },
    leaving: {
      footR: { at: [0.09, 0.035, -0.14], heel: 30 },
      handL: { upperArm: [0.9, 0.2, 0.9], forearm: [-0.15, 1, 0.05], palm: 'front', curl: 0.05 },
    },
    reach: {
      at: [0.03, 0.895, 0.05],
      pelvis: { pitch: 15 },
      footR: { thigh: [0, -1, -0.62], bend: 5, point: 20 },
      handL: { aim: [0.12, 1, 0.3], elbow: [0.8, 0, 1], palm: [-0.5, -0.2, 1], curl: 0.05 },
    },
  },
  steps: [
    { to: 'leaving', seconds: 0.5, pass: true },
    { to: 'reach', seconds: 0.6, hold: 0.6 },
    { to: 'leaving', seconds: 0.6, pass: true },
    { to: 'lean', seconds: 0.5, hold: 0.2 },
  ],
});
