import { defineMove } from '../define';
import { PRAYER } from '../shared/hands';
import { SWEEP } from '../shared/sweep';
import { BESIDE_WALL, ON_INSIDE_LEG, WALL_BESIDE } from '../shared/wall';

export const move = defineMove({
  cues: ['Toes stay on the floor', 'Open the knee to the side', 'Grow tall'],
  instructions: [
    'Stand side on to a wall with one hand on it.',
    'Shift your weight onto the leg nearer the wall.',
    'Turn the other knee out and rest that heel on your ankle, toes on the floor.',
    'Bring your free hand to your chest and breathe slowly.',
  ],
  camera: { yaw: 16, pitch: 6 },
  wall: WALL_BESIDE,
  poses: {
    stand: { ...BESIDE_WALL, handL: SWEEP.low },
    turning: {
      ...ON_INSIDE_LEG,
      footL: { at: [0.07, 0.025, 0.09], heel: 30, turn: 30 },
      handL: { upperArm: [0.3, -1, 0.15], forearm: [-0.2, 0.1, 1] },
    },
    tree: { ...ON_INSIDE_LEG, footL: { at: [0.025, 0, 0.045], heel: 58, turn: 58 }, handL: PRAYER },
  },
  steps: [
    { to: 'turning', seconds: 0.9, pass: true },
    { to: 'tree', seconds: 1 },
  ],
});
