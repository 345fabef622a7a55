import { defineMove } from '../define';
import { CHAIR, SEATED } from '../shared/chair';
import { mountain } from '../shared/mountain';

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
  ...mountain(SEATED),
});
