import { defineMove } from '../define';
import { GUARD } from '../shared/boxing';
import { foot, FROM_THE_SIDE, kneeLifted } from '../shared/standing';

export const move = defineMove({
  cues: ['Lift the knee, then kick', 'Keep the kick low and easy', 'Stand tall, fists up'],
  instructions: [
    'Stand tall with your fists by your chin.',
    'Lift one knee, then push the foot forward without locking the knee.',
    'Bend the knee again and step down.',
    'Change legs each time.',
  ],
  ...FROM_THE_SIDE,
  poses: {
    ready: { at: [0, 0.885, 0], pelvis: { pitch: 4 }, feet: foot(0.1), hands: GUARD },
    knee: kneeLifted(70, 0.055),
    kick: {
      at: [-0.065, 0.9, 0.02],
      pelvis: { pitch: -15 },
      spine: { bend: 10 },
      head: { chin: 4 },
      footL: { flex: 64, bend: 12, point: 0 },
    },
  },
  steps: [
    { to: 'knee', seconds: 0.36, pass: true },
    { to: 'kick', seconds: 0.25 },
    { to: 'knee', seconds: 0.27, pass: true },
    { to: 'ready', seconds: 0.37, hold: 0.1 },
  ],
});
