import { defineMove } from '../define';
import { circling } from '../shared/circling';
import { STANDING } from '../shared/standing';

export const move = defineMove({
  cues: ['Up, back and down', 'Let your arms hang', 'Keep your neck long'],
  instructions: [
    'Stand tall with your arms loose.',
    'Lift your shoulders towards your ears.',
    'Roll them back and let them slide down.',
    'Keep circling slowly and smoothly.',
  ],
  camera: { yaw: 42, pitch: 4, closeUp: true },
  still: 'eighth2',
  ...circling(2.8, (cos, sin) => ({
    ...STANDING,
    spine: { upper: 3 * cos },
    head: { neck: -3 * cos },
    shoulders: { forward: 17 * cos - 1, shrug: 11 + 13 * sin },
    hands: { aim: [0.2, -1, 0.05], bend: 18, elbow: [0.3, 0, -1], palm: 'in' },
  })),
});
