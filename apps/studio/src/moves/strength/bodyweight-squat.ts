import type { Hand } from '../../motion/types';
import { defineMove } from '../define';

const reach = (up: number): Hand => ({
  aim: [0.03, up, 1],
  elbow: [1, -0.8, -0.4],
  palm: [0, -1, up],
  curl: 0.1,
});

export const move = defineMove({
  cues: ['Knees follow your toes', 'Sit back, chest lifted', 'Press through your heels'],
  instructions: [
    'Stand with your feet a little wider than your hips, toes turned slightly out.',
    'Send your hips back and bend your knees, reaching your arms forward.',
    'Go as low as you can with your heels down and your back long.',
    'Breathe out and stand tall.',
  ],
  camera: { yaw: 54, pitch: 8 },
  poses: {
    stand: { at: [0, 0.905, 0.02], feet: { at: [0.21, 0, 0.115], turn: 18 } },
    hipsBack: {
      at: [0, 0.72, -0.16],
      pelvis: { pitch: 28 },
      head: { neck: -8, chin: -8 },
      hands: reach(-0.9),
    },
    low: { at: [0, 0.465, -0.22], pelvis: { pitch: 37 }, head: { neck: -10, chin: -10 }, hands: reach(0) },
  },
  steps: [
    { to: 'hipsBack', seconds: 0.7, pass: true },
    { to: 'low', seconds: 0.75, hold: 0.15 },
    { to: 'hipsBack', seconds: 0.6, pass: true },
    { to: 'stand', seconds: 0.6, hold: 0.2 },
  ],
});
