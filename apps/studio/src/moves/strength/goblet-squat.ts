import { defineMove } from '../define';
import { FROM_THE_CORNER, SQUAT_STANCE, squatting } from '../shared/standing';
import { lowerThenLift } from '../shared/tempo';

export const move = defineMove({
  cues: ['Weight close to your chest', 'Knees follow your toes', 'Breathe out as you stand'],
  instructions: [
    'Hold one dumbbell upright at your chest with both hands.',
    'Sit down between your hips, elbows pointing inside your knees.',
    'Keep your chest lifted and your heels down.',
    'Press the floor away to stand.',
  ],
  ...FROM_THE_CORNER,
  dumbbells: 'shared',
  poses: {
    stand: {
      ...squatting(0),
      feet: SQUAT_STANCE,
      hands: {
        on: 'chest',
        offset: [0.045, 0.03, 0.2],
        elbow: [0.45, -1, 0],
        palm: [-1, 0.2, 0],
        fingers: [0.15, 1, 0.35],
        curl: 0.35,
      },
    },
    halfway: squatting(0.45),
    low: { ...squatting(0.97), spine: { bend: -6 } },
  },
  steps: lowerThenLift('stand', 'halfway', 'low'),
});
