import type { Hand } from '../../motion/types';
import { defineMove } from '../define';
import { ON_BELLY } from '../shared/hands';
import { foot, STANDING } from '../shared/standing';

const showing = (up: number, curl: number): Hand => ({
  upperArm: [0.25, -1, 0.2 + up / 4],
  forearm: [-0.15, up, 1],
  palm: [-0.25, 1, 0],
  fingers: [-0.25, up / 3, 1],
  curl,
});

export const move = defineMove({
  cues: ['Breathe out and lift inside', 'Breathe in and let go fully', 'Keep your seat relaxed'],
  instructions: [
    'Stand tall with soft knees and a hand on your lower belly.',
    'As you breathe out, squeeze and lift inside, as if holding in wind and urine.',
    'As you breathe in, let go completely.',
    'My hand shows the lift. Your seat and thighs stay relaxed.',
  ],
  camera: { yaw: 32, pitch: 6 },
  poses: {
    released: { ...STANDING, feet: foot(0.13), inhale: 1, handL: ON_BELLY, handR: showing(-0.55, 0.08) },
    lifted: { at: [0, 0.908, 0.02], inhale: 0, handR: showing(0.5, 0.55) },
  },
  steps: [
    { to: 'lifted', seconds: 1.6, hold: 1.3 },
    { to: 'released', seconds: 1.8, hold: 1.3 },
  ],
});
