import { defineMove } from '../define';
import { CHAIR, SEATED } from '../shared/chair';
import { SWEEP } from '../shared/sweep';

export const move = defineMove({
  cues: ['Breathe in as you reach', 'Breathe out as you lower', 'Keep your ribs soft'],
  instructions: [
    'Sit tall with your feet flat and your arms by your sides.',
    'Breathe in and sweep your arms out and up, palms facing each other.',
    'Lift your gaze a little if your neck is comfortable.',
    'Breathe out and float your arms back down.',
  ],
  camera: { yaw: 26, pitch: 6 },
  chair: CHAIR,
  poses: {
    down: { ...SEATED, hands: SWEEP.low },
    wide: { inhale: 0.4, head: { chin: -4 }, hands: SWEEP.level },
    up: { inhale: 0.8, head: { neck: -5, chin: -10 }, hands: SWEEP.high },
  },
  steps: [
    { to: 'wide', seconds: 1.2, pass: true },
    { to: 'up', seconds: 1.2, hold: 0.3 },
    { to: 'wide', seconds: 1.2, pass: true },
    { to: 'down', seconds: 1.2, hold: 0.2 },
  ],
});
