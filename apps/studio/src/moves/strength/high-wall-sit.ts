import { defineMove } from '../define';
import { HEAD_CLEAR_OF_WALL, WALL_BEHIND } from '../shared/wall';

export const move = defineMove({
  cues: ['Back against the wall', 'Knees over your ankles', 'Keep breathing'],
  instructions: [
    'Lean your back on a wall and walk your feet a short step forward, hip-width apart.',
    'Slide down a little way, until your knees are over your ankles.',
    'Press through your heels and breathe steadily.',
    'Slide back up to finish.',
  ],
  camera: { yaw: 66, pitch: 5 },
  wall: WALL_BEHIND,
  poses: {
    leaning: {
      at: [0, 0.832, -0.19],
      pelvis: { pitch: -7 },
      spine: { bend: 4 },
      head: HEAD_CLEAR_OF_WALL,
      feet: { at: [0.12, 0, 0.28], turn: 6 },
      hands: { aim: [0.16, -1, 0.2], bend: 14, elbow: [0.6, 0, -1], palm: 'in' },
    },
    sitting: { at: [0, 0.735, -0.195], pelvis: { pitch: -5 }, spine: { bend: 2 } },
  },
  steps: [{ to: 'sitting', seconds: 1.8 }],
});
