import { defineMove } from '../define';
import { ON_HIPS } from '../shared/hands';

export const move = defineMove({
  cues: ['Tuck your tailbone under', 'Squeeze your back buttock', 'Stay tall'],
  instructions: [
    'Step one foot back and let that heel lift.',
    'Tuck your tailbone under and squeeze the buttock of the back leg.',
    'Bend your front knee and ease your hips forward.',
    'Stay upright and feel the stretch at the front of the back hip.',
  ],
  camera: { yaw: 76, pitch: 6 },
  poses: {
    split: {
      at: [0, 0.862, -0.03],
      pelvis: { pitch: 8 },
      spine: { bend: -8 },
      footL: { at: [0.11, 0, -0.37], heel: 32 },
      footR: { at: [0.11, 0, 0.35] },
      hands: ON_HIPS,
    },
    tucked: {
      at: [0, 0.815, 0.06],
      pelvis: { pitch: -6 },
      spine: { bend: 6 },
      footL: { at: [0.11, 0, -0.37], heel: 46 },
    },
  },
  steps: [{ to: 'tucked', seconds: 2 }],
});
