import { raised } from '../../motion/direction';
import type { Pose } from '../../motion/types';
import { defineMove } from '../define';
import { CHAIR, SEATED } from '../shared/chair';
import { SWEEP } from '../shared/sweep';

const TALL: Pose = { pelvis: {}, spine: {}, head: {}, hands: SWEEP.low };

export const move = defineMove({
  cues: ['Grow tall through your crown', 'Soften your shoulders', 'Breathe slowly'],
  instructions: [
    'Sit clear of the backrest with your feet flat under your knees.',
    'Lengthen your spine and let your arms hang, palms forward.',
    'Breathe in slowly and feel your ribs widen.',
    'Breathe out just as slowly and stay tall.',
  ],
  camera: { yaw: 32, pitch: 7 },
  chair: CHAIR,
  inhale: 'full',
  poses: {
    easy: {
      ...SEATED,
      pelvis: { pitch: -5 },
      spine: { bend: 14 },
      head: { chin: -5 },
      hands: { ...SWEEP.low, palm: 'in' },
    },
    tall: TALL,
    full: {
      ...TALL,
      inhale: 1,
      shoulders: { shrug: 3, forward: -5 },
      hands: { ...SWEEP.low, aim: raised(28, 3), palm: 'front' },
    },
  },
  steps: [{ to: 'tall', seconds: 1.6 }],
});
