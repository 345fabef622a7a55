import type { Foot } from '../../motion/types';
import { defineMove } from '../define';
import { CHAIR, HOLDING_SEAT, SEATED } from '../shared/chair';

const CROSSED: Foot = { on: 'otherThigh', along: 0.88, face: 'front', knee: [1, 0.5, 0.3], point: 0 };

export const move = defineMove({
  cues: ['Flex your top foot', 'Let the knee fall open', 'Keep your back long'],
  instructions: [
    'Sit tall with your feet flat.',
    'Rest one ankle on the other thigh, just above the knee.',
    'Flex that foot and let the knee fall open without pushing on it.',
    'Tip forward from your hips until you feel the stretch in your buttock.',
  ],
  camera: { yaw: -24, pitch: 10 },
  chair: CHAIR,
  poses: {
    sit: { ...SEATED, feet: { at: [0.1, 0, 0.57] }, hands: HOLDING_SEAT },
    lifted: { pelvis: { pitch: -4 }, footL: { ankle: [0.02, 0.5, 0.56], knee: [0.7, 1, 0], point: 5 } },
    crossed: { footL: CROSSED },
    hinged: { pelvis: { pitch: 20 }, head: { neck: -4 }, footL: CROSSED },
  },
  steps: [
    { to: 'lifted', seconds: 0.8, pass: true },
    { to: 'crossed', seconds: 0.7 },
    { to: 'hinged', seconds: 1 },
  ],
});
