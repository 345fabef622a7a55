import type { Hand } from '../../motion/types';
import { defineMove } from '../define';
import { GRIP } from '../shared/arms';
import { foot, STANDING } from '../shared/standing';
import { liftThenLower } from '../shared/tempo';

const curled = (up: number, forward: number): Hand => ({
  upperArm: [0.17, -1, 0.08 + 0.06 * up],
  forearm: [0.2 - 0.08 * up, up, forward],
  palm: [-0.25, forward, -up],
  curl: GRIP,
});

export const move = defineMove({
  cues: ['Elbows stay by your ribs', 'Keep your wrists straight', 'Lower with control'],
  instructions: [
    'Stand tall with a dumbbell in each hand, palms forward.',
    'Bend your elbows and curl the weights to your shoulders without swinging.',
    'Lower them slowly until your arms are long.',
  ],
  camera: { yaw: 38, pitch: 7 },
  dumbbells: 'pair',
  still: 'halfway',
  poses: {
    long: { ...STANDING, feet: foot(0.13), hands: curled(-1, 0.36) },
    halfway: { hands: curled(-0.1, 1) },
    top: { hands: curled(0.85, 0.55) },
  },
  steps: liftThenLower('long', 'halfway', 'top'),
});
