import { defineMove } from '../define';
import { CHAIR, SEATED, SITTING_HEIGHT } from '../shared/chair';
import { palmOnThigh } from '../shared/hands';

export const move = defineMove({
  cues: ['Breathe in, lift your chest', 'Breathe out, round gently', 'Move with your breath'],
  instructions: [
    'Sit clear of the backrest with your hands on your thighs.',
    'Breathe in, tip your pelvis forward and lift your chest.',
    'Breathe out, roll your pelvis back and let your back round gently.',
    'Keep the movement small and smooth.',
  ],
  camera: { yaw: 74, pitch: 6 },
  chair: CHAIR,
  still: 'cow',
  poses: {
    cow: {
      ...SEATED,
      pelvis: { pitch: 14 },
      spine: { bend: -17, upper: -6 },
      head: { neck: -2, chin: -6 },
      shoulders: { forward: -9 },
      hands: palmOnThigh(0.72),
    },
    cat: {
      at: [0, SITTING_HEIGHT, 0.015],
      pelvis: { pitch: -15 },
      spine: { bend: 32, upper: 12 },
      head: { neck: 10, chin: 10 },
      shoulders: { forward: 10 },
      hands: palmOnThigh(0.95),
    },
  },
  steps: [
    { to: 'cat', seconds: 2.3, hold: 0.3 },
    { to: 'cow', seconds: 2.3, hold: 0.3 },
  ],
});
