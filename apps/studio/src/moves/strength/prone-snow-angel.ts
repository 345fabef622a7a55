import { defineMove } from '../define';
import { ARMS_HOVERING_AHEAD, CHEST_HOVERING } from '../shared/prone';

export const move = defineMove({
  cues: ['Sweep wide and slow', 'Hands stay off the floor', 'Eyes on the mat'],
  instructions: [
    'Lie on your front with your arms stretched overhead, palms down.',
    'Lift your chest and arms a little, looking at the mat.',
    'Sweep your straight arms out and round to your hips.',
    'Sweep them back overhead without touching the floor.',
  ],
  camera: { yaw: 58, pitch: 31 },
  still: 'wide',
  poses: {
    overhead: { ...CHEST_HOVERING, hands: ARMS_HOVERING_AHEAD },
    wide: { shoulders: { forward: -7 }, hands: { ...ARMS_HOVERING_AHEAD, aim: [1, 0.06, 0], elbow: 'back' } },
    byHips: {
      shoulders: { forward: -9 },
      hands: { ...ARMS_HOVERING_AHEAD, aim: [0.28, 0.02, -1], elbow: [-1, 0.3, 0] },
    },
  },
  steps: [
    { to: 'wide', seconds: 0.9, pass: true },
    { to: 'byHips', seconds: 0.9, hold: 0.2 },
    { to: 'wide', seconds: 0.9, pass: true },
    { to: 'overhead', seconds: 0.9, hold: 0.2 },
  ],
});
