import { defineMove } from '../define';
import { palmOnThigh } from '../shared/hands';
import { foot } from '../shared/standing';

export const move = defineMove({
  cues: ['Breathe in, lift your chest', 'Breathe out, round gently', 'Knees stay bent'],
  instructions: [
    'Bend your knees and rest your hands on your thighs.',
    'Breathe in, lift your tailbone and draw your chest forward.',
    'Breathe out, tuck your tailbone and let your back round gently.',
    'Move slowly, within an easy range.',
  ],
  camera: { yaw: 78, pitch: 7 },
  still: 'cow',
  poses: {
    cow: {
      at: [0, 0.8, -0.16],
      pelvis: { pitch: 56 },
      spine: { bend: -22, upper: -6 },
      head: { neck: -10, chin: -12 },
      shoulders: { forward: -7 },
      feet: foot(0.13),
      hands: palmOnThigh(0.76),
    },
    cat: {
      at: [0, 0.79, -0.11],
      pelvis: { pitch: 16 },
      spine: { bend: 36, upper: 10 },
      head: { neck: 10, chin: 8 },
      shoulders: { forward: 10 },
    },
  },
  steps: [
    { to: 'cat', seconds: 2.3, hold: 0.3 },
    { to: 'cow', seconds: 2.3, hold: 0.3 },
  ],
});
