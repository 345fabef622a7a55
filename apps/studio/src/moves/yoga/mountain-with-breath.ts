import { defineMove } from '../define';
import { mountain } from '../shared/mountain';
import { STANDING } from '../shared/standing';

export const move = defineMove({
  cues: ['Press down through your feet', 'Grow tall through your crown', 'Breathe slowly'],
  instructions: [
    'Stand with your feet hip-width apart and your weight even.',
    'Lengthen your spine and let your arms hang, palms forward.',
    'Breathe in slowly and feel your ribs widen.',
    'Breathe out just as slowly and stay tall.',
  ],
  camera: { yaw: 24, pitch: 7 },
  mat: 'sideways',
  ...mountain(STANDING),
});
