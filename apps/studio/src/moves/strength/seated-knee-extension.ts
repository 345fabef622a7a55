import { defineMove } from '../define';
import { CHAIR, HOLDING_SEAT, SEATED } from '../shared/chair';

export const move = defineMove({
  cues: ['Sit tall', 'Toes point up', 'Lower slowly'],
  instructions: [
    'Sit tall and hold the sides of the seat.',
    'Straighten one knee until the leg is about level, toes pointing up.',
    'Tighten the front of your thigh for a moment.',
    'Lower the foot slowly to the floor.',
  ],
  camera: { yaw: 62, pitch: 7 },
  chair: CHAIR,
  poses: {
    sit: { ...SEATED, hands: HOLDING_SEAT },
    long: { footL: { thigh: [0.06, 0, 1], bend: 5, point: -5 } },
  },
  steps: [
    { to: 'long', seconds: 1.1, hold: 0.4 },
    { to: 'sit', seconds: 1.3, hold: 0.2 },
  ],
});
