import { defineMove } from '../define';
import { CHAIR, HOLDING_SEAT, SEATED } from '../shared/chair';
import { SWEEP } from '../shared/sweep';

export const move = defineMove({
  cues: ['Both hips stay on the seat', 'Reach up, then over', 'Breathe into your ribs'],
  instructions: [
    'Sit tall and hold the side of the seat with one hand.',
    'Sweep the other arm up beside your ear.',
    'Lean gently towards the hand that holds the seat.',
    'Keep both hips down and your chest facing forward.',
  ],
  camera: { yaw: 12, pitch: 6 },
  chair: CHAIR,
  poses: {
    sit: { ...SEATED, handL: SWEEP.low, handR: { ...HOLDING_SEAT, elbow: [0.6, 0, -1] } },
    wide: { handL: SWEEP.level },
    up: { spine: { side: 6 }, handL: SWEEP.high },
    over: { spine: { side: 24 }, handL: SWEEP.over },
  },
  steps: [
    { to: 'wide', seconds: 0.7, pass: true },
    { to: 'up', seconds: 0.6, pass: true },
    { to: 'over', seconds: 1 },
  ],
});
