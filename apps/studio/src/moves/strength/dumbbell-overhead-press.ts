import { defineMove } from '../define';
import { PRESS } from '../shared/arms';
import { foot, STANDING } from '../shared/standing';
import { liftThenLower } from '../shared/tempo';

export const move = defineMove({
  cues: ['Ribs down, reach tall', 'Wrists over your elbows', 'Lower with control'],
  instructions: [
    'Stand tall with the dumbbells at your shoulders, palms forward.',
    'Breathe out and press them overhead without arching your back.',
    'Lower them slowly to your shoulders.',
  ],
  camera: { yaw: 22, pitch: 6 },
  mat: 'sideways',
  dumbbells: 'pair',
  still: 'middle',
  poses: {
    rack: { ...STANDING, feet: foot(0.16), hands: PRESS.rack },
    middle: { hands: PRESS.middle },
    top: { hands: PRESS.top },
  },
  steps: liftThenLower('rack', 'middle', 'top'),
});
