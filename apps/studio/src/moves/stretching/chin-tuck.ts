import { defineMove } from '../define';
import { STANDING } from '../shared/standing';

export const move = defineMove({
  cues: ['Glide your head back', 'Eyes stay level', 'Shoulders stay soft'],
  instructions: [
    'Stand tall and look straight ahead.',
    'Glide your head straight back, as if making a double chin.',
    'Hold for a moment with the back of your neck long.',
    'Let go gently.',
  ],
  camera: { yaw: 78, pitch: 2, closeUp: true },
  poses: {
    easy: { ...STANDING, spine: { upper: 3 }, head: { neck: 15, chin: -18 } },
    tucked: { spine: { upper: -1 }, head: { neck: -12, chin: 19 } },
  },
  steps: [
    { to: 'tucked', seconds: 1, hold: 1.3 },
    { to: 'easy', seconds: 1, hold: 0.4 },
  ],
});
