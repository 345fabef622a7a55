import { defineMove } from '../define';
import { reaching } from '../shared/arms';
import { ONE_LEG } from '../shared/one-leg';

export const move = defineMove({
  cues: ['One line, hands to heel', 'Hips stay level', 'Standing knee stays soft'],
  instructions: [
    'Stand on one leg with the other toes behind you and your arms overhead.',
    'Tip forward from your hip as the back leg lifts.',
    'Stop when your body and leg are about level, or sooner.',
    'Keep both hips facing the floor and look down.',
  ],
  camera: { yaw: 74, pitch: 7 },
  poses: {
    tall: { ...ONE_LEG.tall, hands: reaching(165) },
    tipping: { ...ONE_LEG.tipping, hands: reaching(128) },
    level: {
      ...ONE_LEG.level,
      at: [-0.06, 0.903, -0.05],
      pelvis: { pitch: 86 },
      head: { neck: -4 },
      hands: reaching(90),
    },
  },
  steps: [
    { to: 'tipping', seconds: 1.2, pass: true },
    { to: 'level', seconds: 1.3 },
  ],
});
