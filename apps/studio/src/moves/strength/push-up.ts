import { anklesAbove } from '../../motion/foot';
import { defineMove } from '../define';
import { PLANK, pressingHands, TOES_TUCKED } from '../shared/plank';

const HANDS = pressingHands(0.465);

export const move = defineMove({
  cues: ['One line, head to heels', 'Elbows angle back', 'Push the floor away'],
  instructions: [
    'Start in a plank with your hands a little wider than your shoulders.',
    'Brace your middle so that your body makes one straight line.',
    'Bend your elbows and lower your chest towards the mat.',
    'Breathe out and press back up.',
  ],
  camera: { yaw: 68, pitch: 12 },
  anchor: 'ankles',
  poses: {
    plank: {
      ...PLANK,
      at: anklesAbove(TOES_TUCKED.at[2], TOES_TUCKED.heel),
      feet: TOES_TUCKED,
      hands: HANDS.straight,
    },
    low: { pelvis: { pitch: 86.5 }, hands: HANDS.bent },
  },
  steps: [
    { to: 'low', seconds: 1.4, hold: 0.15 },
    { to: 'plank', seconds: 1.1, hold: 0.35 },
  ],
});
