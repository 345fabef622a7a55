import type { Hand, Step } from '../../motion/types';
import { defineMove } from '../define';
import { foot } from '../shared/standing';

const turning = (up: number, forward: number): Hand => ({
  upperArm: [0.25, -1, -0.1],
  forearm: [0.8, -0.35 + 0.22 * up, 0.7 + 0.28 * forward],
  fingers: [0.9, -0.3 + 0.5 * up, 0.6 + 0.55 * forward],
  palm: [-0.4, 0.6, 1],
  curl: 0.85,
});

const HOP: Step<'low' | 'rising' | 'air' | 'landing'>[] = [
  { to: 'rising', seconds: 0.13, pass: true },
  { to: 'air', seconds: 0.12, pass: true },
  { to: 'landing', seconds: 0.12, pass: true },
  { to: 'low', seconds: 0.13, pass: true },
];

export const move = defineMove({
  cues: ['Small, quiet hops', 'Turn from your wrists', 'Elbows close to your ribs'],
  instructions: [
    'Stand with your feet close, as if holding a skipping rope.',
    'Hop just clear of the floor, landing on the balls of your feet.',
    'Circle your wrists once with each hop.',
  ],
  camera: { yaw: 26, pitch: 7 },
  mat: 'sideways',
  still: 'air',
  poses: {
    low: { at: [0, 0.89, 0.03], pelvis: { pitch: 3 }, feet: foot(0.075, { heel: 7 }), hands: turning(1, 0) },
    rising: { at: [0, 0.955, 0.04], feet: foot(0.075, { heel: 28 }), hands: turning(0, 1) },
    air: { at: [0, 1.015, 0.04], feet: { flex: 10, turn: 6, bend: 15, point: 24 }, hands: turning(-1, 0) },
    landing: { at: [0, 0.955, 0.04], feet: foot(0.075, { heel: 28 }), hands: turning(0, -1) },
  },
  steps: [...HOP, ...HOP],
});
