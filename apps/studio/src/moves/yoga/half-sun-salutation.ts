import type { Hand } from '../../motion/types';
import { defineMove } from '../define';
import { upwardSalute } from '../shared/mountain';
import { hinged, STANDING } from '../shared/standing';
import { SWEEP } from '../shared/sweep';

const onShins = (along: number): Hand => ({
  hold: 'shin',
  along,
  face: [0.6, 0, 1],
  fingers: 'down',
  elbow: [1, 0.3, -0.2],
});

export const move = defineMove({
  cues: ['One breath, one movement', 'Fold from your hips', 'Knees stay soft'],
  instructions: [
    'Breathe in and sweep your arms overhead.',
    'Breathe out and fold forward from your hips with soft knees.',
    'Breathe in and lift halfway, hands on your shins and back long.',
    'Breathe out and fold again.',
    'Breathe in to rise and reach up, then breathe out and lower your arms.',
  ],
  camera: { yaw: 62, pitch: 7 },
  still: 'halfway',
  poses: {
    ...upwardSalute(STANDING).poses,
    diving: { ...hinged(52), hands: { ...SWEEP.level, palm: 'front' } },
    folded: {
      at: [0, 0.865, -0.12],
      pelvis: { pitch: 98 },
      spine: { bend: 40 },
      head: { neck: 10 },
      hands: onShins(0.75),
    },
    halfway: {
      at: [0, 0.865, -0.15],
      pelvis: { pitch: 86 },
      spine: { bend: 2 },
      head: { neck: -6 },
      hands: onShins(0.15),
    },
  },
  steps: [
    { to: 'wide', seconds: 0.8, pass: true },
    { to: 'up', seconds: 0.9, hold: 0.1 },
    { to: 'diving', seconds: 1.1, pass: true },
    { to: 'folded', seconds: 1.1, hold: 0.1 },
    { to: 'halfway', seconds: 1.2, hold: 0.3 },
    { to: 'folded', seconds: 1.2, hold: 0.1 },
    { to: 'diving', seconds: 1.1, pass: true },
    { to: 'up', seconds: 1.1, hold: 0.1 },
    { to: 'wide', seconds: 0.8, pass: true },
    { to: 'down', seconds: 0.8, hold: 0.2 },
  ],
});
