import { defineMove } from '../define';
import { ON_HIPS } from '../shared/hands';
import { ON_SIDE, TOP_LEG } from '../shared/side-lying';

export const move = defineMove({
  cues: ['Heels stay together', 'Keep your hips stacked', 'Lower slowly'],
  instructions: [
    'Lie on your side with your head on your arm and your knees bent and stacked.',
    'Keep your heels together and lift your top knee.',
    'Stop before your top hip rolls backwards.',
    'Lower the knee slowly.',
  ],
  camera: { yaw: 70, pitch: 17 },
  poses: {
    closed: { ...ON_SIDE, handR: ON_HIPS },
    open: { footR: { ...TOP_LEG, knee: [-1, 1.35, 0] } },
  },
  steps: [
    { to: 'open', seconds: 1.1, hold: 0.4 },
    { to: 'closed', seconds: 1.3, hold: 0.2 },
  ],
});
