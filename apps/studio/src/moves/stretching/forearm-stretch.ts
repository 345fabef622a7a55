import type { Hand } from '../../motion/types';
import { defineMove } from '../define';
import { STANDING } from '../shared/standing';

const offered = (tip: number): Hand => ({
  aim: [-0.25, -0.22, 1],
  bend: 10,
  elbow: [1, -0.8, 0],
  palm: 'front',
  fingers: [0, 1, tip],
  curl: 0,
  shoulder: { forward: -8 },
});

export const move = defineMove({
  cues: ['Keep your arm long', 'Ease the fingers back', 'Shoulders stay down'],
  instructions: [
    'Reach one arm forward with the palm facing away and the fingers up.',
    'Lay your other hand across those fingers.',
    'Draw them gently towards you until you feel your forearm stretch.',
    'Ease off if you feel pain or tingling.',
  ],
  camera: { yaw: 62, pitch: 4, closeUp: true },
  poses: {
    tall: STANDING,
    reaching: {
      handL: offered(0.9),
      handR: { aim: [-0.05, 0.05, 1], bend: 25, elbow: [1, -1, 0], shoulder: { forward: 10 } },
    },
    held: {
      handL: offered(0.15),
      handR: {
        on: 'otherHand',
        offset: [0.005, -0.125, 0.085],
        fingers: [-0.6, 0, -1],
        palm: [1, 0, -0.6],
        elbow: [0, 1, 1],
        curl: 0.45,
        shoulder: { forward: 6 },
      },
    },
  },
  steps: [
    { to: 'reaching', seconds: 1.1, pass: true },
    { to: 'held', seconds: 1 },
  ],
});
