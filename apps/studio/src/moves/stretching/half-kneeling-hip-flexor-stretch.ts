import { defineMove } from '../define';
import { HALF_KNEELING } from '../shared/half-kneeling';
import { ON_HIPS } from '../shared/hands';

export const move = defineMove({
  cues: ['Tuck your tailbone under', 'Stay tall', 'Ease forward, no arching'],
  instructions: [
    'Kneel on one knee with the other foot flat in front of you.',
    'Tuck your tailbone under and squeeze the buttock of the kneeling leg.',
    'Ease your hips forward until you feel a stretch at the front of that hip.',
    'Stay tall and breathe. Pad your knee if it needs it.',
  ],
  camera: { yaw: 74, pitch: 8 },
  anchor: 'knees',
  poses: {
    upright: { ...HALF_KNEELING, pelvis: { pitch: 6 }, spine: { bend: -8 }, hands: ON_HIPS },
    stretched: { sitBack: -18, pelvis: { pitch: -5 }, spine: { bend: 6 } },
  },
  steps: [{ to: 'stretched', seconds: 2 }],
});
