import type { Hand } from '../../motion/types';
import { defineMove } from '../define';
import { CHAIR, SEATED } from '../shared/chair';

const swung = (forward: number): Hand => ({
  upperArm: [0.22, -1, 0.1 + 0.55 * forward],
  forearm: [0.04 - 0.14 * forward, 0.55 + 0.5 * forward, 1],
  curl: 0.8,
});

export const move = defineMove({
  cues: ['Sit tall', 'Lift from the hip', 'Swing the opposite arm'],
  instructions: [
    'Sit tall on a sturdy chair with your feet flat.',
    'Lift one knee and swing the opposite arm forward.',
    'Put the foot down softly and lift the other knee.',
    'Keep a steady rhythm without leaning back.',
  ],
  camera: { yaw: 48, pitch: 7 },
  chair: CHAIR,
  poses: {
    sit: { ...SEATED, hands: swung(0) },
    lift: {
      spine: { twist: 5 },
      head: { turn: -5 },
      footL: { at: [0.125, 0.12, 0.56], heel: 14, turn: 5 },
      handL: swung(-1),
      handR: swung(1.2),
    },
  },
  steps: [
    { to: 'lift', seconds: 0.4 },
    { to: 'sit', seconds: 0.4, pass: true },
  ],
});
