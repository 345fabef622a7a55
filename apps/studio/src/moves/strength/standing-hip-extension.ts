import { defineMove } from '../define';
import { ALONG_THE_WALL, palmsOnWall, WALL_AHEAD } from '../shared/wall';

export const move = defineMove({
  cues: ['Squeeze your buttock', 'Keep your back still', 'Hips face the wall'],
  instructions: [
    'Face a wall and rest your hands on it.',
    'Stand tall on one leg and move the other straight back.',
    'Stop before your lower back arches.',
    'Bring the leg back slowly.',
  ],
  camera: ALONG_THE_WALL,
  wall: WALL_AHEAD,
  poses: {
    stand: {
      at: [-0.04, 0.908, 0],
      pelvis: { pitch: 3 },
      feet: { at: [0.09, 0, 0.1], turn: 3 },
      hands: palmsOnWall(1.25),
    },
    behind: {
      at: [-0.055, 0.908, 0.005],
      pelvis: { pitch: 10 },
      spine: { bend: -2 },
      head: { chin: -4 },
      footL: { thigh: [0.05, -1, -0.5], bend: 6, point: 8 },
    },
  },
  steps: [
    { to: 'behind', seconds: 1.1, hold: 0.4 },
    { to: 'stand', seconds: 1.3, hold: 0.2 },
  ],
});
