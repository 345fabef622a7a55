import { anklesAbove } from '../../motion/foot';
import type { Hand } from '../../motion/types';
import { defineMove } from '../define';
import { HEAD_CLEAR_OF_WALL, WALL_BEHIND } from '../shared/wall';

const elbowsBack = (behind: number): Hand => ({
  upperArm: [0.7, -0.7, -behind],
  forearm: [0, 0.15, 1],
  curl: 0.9,
});

export const move = defineMove({
  cues: ['Drive your elbows back', 'Squeeze your shoulder blades', 'Body stays in one line'],
  instructions: [
    'Lean your upper back on a wall with your heels a short step away from it.',
    'Bend your elbows and rest them on the wall, a little out from your sides.',
    'Press them into the wall to lift your back just clear of it.',
    'Keep your body in one line as you ease back.',
  ],
  camera: { yaw: 66, pitch: 5 },
  wall: WALL_BEHIND,
  anchor: 'ankles',
  poses: {
    leaning: {
      at: anklesAbove(0.14, 0),
      pelvis: { pitch: -11.4 },
      spine: { upper: 6 },
      head: HEAD_CLEAR_OF_WALL,
      feet: { at: [0.09, 0, 0.14], turn: 4 },
      hands: elbowsBack(0.13),
    },
    pressed: {
      pelvis: { pitch: -6 },
      spine: { upper: -2 },
      head: { neck: 7 },
      shoulders: { forward: -10 },
      hands: elbowsBack(0.42),
    },
  },
  steps: [
    { to: 'pressed', seconds: 1, hold: 0.6 },
    { to: 'leaning', seconds: 1.2, hold: 0.2 },
  ],
});
