import { defineMove } from '../define';
import { foot, STANDING } from '../shared/standing';

const open = { palm: 'front', curl: 0.08 } as const;

export const move = defineMove({
  cues: ['Elbows down and back', 'Squeeze your shoulder blades', 'Keep your neck long'],
  instructions: [
    'Stand tall with your arms up in a wide V, palms forward.',
    'Draw your elbows down and back to make a W.',
    'Squeeze your shoulder blades together for a moment, then reach up again.',
  ],
  camera: { yaw: 22, pitch: 6 },
  mat: 'sideways',
  poses: {
    reach: {
      ...STANDING,
      feet: foot(0.14),
      hands: { ...open, upperArm: [1, 0.7, 0.35], forearm: [0.45, 1, 0.2] },
    },
    squeeze: {
      spine: { upper: -5 },
      head: { neck: 4 },
      shoulders: { forward: -13 },
      hands: { ...open, upperArm: [0.7, -0.8, -0.2], forearm: [0.6, 1, -0.08] },
    },
  },
  steps: [
    { to: 'squeeze', seconds: 1.15, hold: 0.6 },
    { to: 'reach', seconds: 1.15, hold: 0.1 },
  ],
});
