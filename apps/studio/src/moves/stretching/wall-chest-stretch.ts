import { WRIST_HEIGHT } from '../../motion/hand';
import { defineMove } from '../define';
import { WALL_BESIDE } from '../shared/wall';

export const move = defineMove({
  cues: ['Shoulder stays down', 'Turn away gently', 'Keep your elbow soft'],
  instructions: [
    'Stand side on to a wall and rest your palm on it a little behind you, below shoulder height.',
    'Keep that elbow soft and the shoulder down.',
    'Turn your chest slowly away from the wall.',
    'Stop at a gentle stretch across your chest, and ease off if your hand tingles.',
  ],
  camera: { yaw: 110, pitch: 7 },
  wall: WALL_BESIDE,
  poses: {
    square: {
      at: [0, 0.908, 0.1],
      feet: { at: [0.11, 0, 0.21], turn: 6 },
      handR: {
        at: [WALL_BESIDE.distance - WRIST_HEIGHT, 1.29, -0.165],
        palm: 'out',
        fingers: [0, 0.5, -1],
        elbow: [0, -1, -0.5],
        curl: 0,
      },
    },
    turned: {
      pelvis: { yaw: 10 },
      spine: { twist: 14, upper: -4 },
      head: { turn: 38 },
      shoulders: { forward: -6 },
    },
  },
  steps: [{ to: 'turned', seconds: 2 }],
});
