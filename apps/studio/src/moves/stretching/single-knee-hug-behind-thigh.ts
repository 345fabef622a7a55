import { defineMove } from '../define';
import { BEHIND_THIGH, ON_BACK } from '../shared/supine';

export const move = defineMove({
  cues: ['Hold behind your thigh', 'Head and shoulders heavy', 'Draw in as you breathe out'],
  instructions: [
    'Lie on your back with your knees bent and your feet flat.',
    'Lift one leg and hold it behind the thigh with both hands.',
    'Draw the knee gently towards your chest.',
    'Keep your head on the mat and breathe slowly.',
  ],
  camera: { yaw: 78, pitch: 16 },
  poses: {
    lifted: {
      ...ON_BACK,
      footL: { flex: 104, spread: 2, bend: 90 },
      handL: BEHIND_THIGH.near,
      handR: BEHIND_THIGH.across,
    },
    hugged: { spine: { bend: 12 }, footL: { flex: 126, spread: 4, bend: 104 } },
  },
  steps: [{ to: 'hugged', seconds: 2 }],
});
